import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { toneColours, type Tone } from '@/constants/palette';
import { themed, useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Box } from './plain';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  plain: 'info',
  calm: 'info',
  good: 'check-circle',
  warn: 'alert-triangle',
  bad: 'alert-circle',
};

export function Notice({
  text,
  tone = 'plain',
  icon,
  children,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}) {
  const styles = useStyles();
  const { palette } = useLook();
  const colour = tone === 'plain' ? 'quiet' : tone;
  return (
    <Column gap={8} style={[styles.notice, { backgroundColor: toneColours(palette, tone).wash }]}>
      <Inline gap={10}>
        <Icon name={icon ?? ICONS[tone]} colour={colour} />
        <Text variant="detail" colour={colour} fills role={tone === 'bad' ? 'alert' : undefined}>
          {text}
        </Text>
      </Inline>
      {!!children && <Inline wraps>{children}</Inline>}
    </Column>
  );
}

/** Why a call failed, if it did. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t, failure } = useText();
  if (!error) return null;
  return (
    <Notice tone="bad" text={failure(error)}>
      {onRetry && <Button compact kind="outline" label={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}

/** Stands where there is nothing yet, and names the next step. */
export function NothingToShow({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap={16} style={styles.vacancy}>
      <Box style={styles.disc}>
        <Icon name={icon} size={26} colour="quiet" />
      </Box>
      <Text colour="quiet" centred>
        {text}
      </Text>
      {children}
    </Column>
  );
}

export function Waiting() {
  const { palette } = useLook();
  const { t } = useText();
  return <ActivityIndicator aria-label={t('common.loading')} color={palette.quiet} style={useStyles().vacancy} />;
}

const useStyles = themed((palette) => ({
  notice: { padding: 12, borderRadius: RADIUS.control },
  vacancy: { paddingVertical: 28 },
  disc: { alignSelf: 'center', padding: 18, borderRadius: RADIUS.pill, backgroundColor: palette.band },
}));
