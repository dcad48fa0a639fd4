import { useState, type ReactNode } from 'react';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useSteady } from '@/hooks/useSteady';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Box } from './plain';
import { Press } from './Press';
import { Text } from './Text';

interface Wording {
  title: string;
  detail?: string | false | null;
  icon?: IconName;
  danger?: boolean;
}

function RowText({ title, detail, icon, danger }: Wording) {
  return (
    <Inline fills gap={12}>
      {icon && <Icon name={icon} colour={danger ? 'bad' : 'quiet'} />}
      <Column fills gap={1}>
        <Text variant="strong" colour={danger ? 'bad' : 'ink'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" colour="quiet">
            {detail}
          </Text>
        )}
      </Column>
    </Inline>
  );
}

interface Props extends Wording {
  value?: string | false | null;
  onPress?: () => void;
  /** Stands beside the tappable part, so it may hold a control of its own. */
  trailing?: ReactNode;
}

export function Row({ value, onPress, trailing, ...wording }: Props) {
  const styles = useStyles();
  const content = (
    <>
      <RowText {...wording} />
      {!!value && (
        <Text variant="control" colour="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && !trailing && !wording.danger && <Icon name="chevron-right" colour="quiet" />}
    </>
  );
  return (
    <Inline>
      {onPress ? (
        <Press role="button" label={null} onPress={onPress} style={[styles.row, styles.fills]}>
          {content}
        </Press>
      ) : (
        <Box style={[styles.row, styles.fills]}>{content}</Box>
      )}
      {trailing}
    </Inline>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...wording
}: Wording & { value: boolean; onChange: (on: boolean) => void }) {
  const styles = useStyles();
  return (
    <Press role="switch" label={wording.title} aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <RowText {...wording} />
      <Box style={[styles.track, value && styles.trackOn]}>
        <Box style={[styles.knob, value && styles.knobOn]} />
      </Box>
    </Press>
  );
}

/** One of a list from which a single row is picked. */
export function ChoiceRow({ chosen, onPress, ...wording }: Wording & { chosen: boolean; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Press role="radio" label={null} aria-checked={chosen} onPress={onPress} style={styles.row}>
      <RowText {...wording} />
      <Icon name={chosen ? 'check-circle' : 'circle'} colour={chosen ? 'ink' : 'quiet'} size={20} />
    </Press>
  );
}

/** A row that opens to show more. It starts afresh when its `subject` changes. */
export function ExpandingRow({
  startsOpen = false,
  subject,
  children,
  title,
  detail,
  icon,
}: Wording & { startsOpen?: boolean; subject?: string; children: ReactNode }) {
  const styles = useStyles();
  const [toggled, setToggled] = useState<{ subject?: string; open: boolean }>();
  const open = toggled && toggled.subject === subject ? toggled.open : startsOpen;
  const toggle = useSteady(() => setToggled({ subject, open: !open }));
  return (
    <Box>
      <Press role="button" label={null} aria-expanded={open} onPress={toggle} style={styles.row}>
        <RowText title={title} detail={detail} icon={icon} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="quiet" />
      </Press>
      {open && <Column style={styles.folded}>{children}</Column>}
    </Box>
  );
}

const useStyles = themed((palette) => ({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  fills: { flex: 1 },
  value: { maxWidth: '50%' },
  folded: { paddingBottom: 16 },
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: palette.quiet },
  trackOn: { backgroundColor: palette.ink, borderColor: palette.ink, alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: palette.quiet },
  knobOn: { backgroundColor: palette.page },
}));
