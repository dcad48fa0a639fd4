import { headsBranch } from '@tasmee/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';
import { Box, Column, Hairline, List, Section, Select } from '../kit';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Stands over the rows where they are not grouped. */
  title: string;
  grouped: boolean;
  header: ReactNode;
  footer?: ReactElement;
}

type Line<Item> = { key: string; heading: string } | { key: string; item: Item };

/** A page's list of circles, under their branches' names, which a head can narrow to one branch. */
export function ByBranch<Item extends { branchId: string | null }>({
  items,
  keyOf,
  renderRow,
  title,
  grouped,
  header,
  footer,
}: Props<Item>) {
  const { t } = useText();
  const { branches, teacher } = useDirectory();
  const headed = branches.filter((branch) => headsBranch(teacher, branch));
  const [only, setOnly] = useState<string | null>(null);

  const groups = grouped
    ? [...branches, { id: null, name: t('home.noBranch') }]
        .filter(({ id }) => !only || id === only)
        .map(({ id, name }) => ({ id, name, members: items.filter(({ branchId }) => branchId === id) }))
    : [{ id: null, name: title, members: items }];
  const lines = groups.flatMap(({ id, name, members }): Line<Item>[] =>
    members.length > 0
      ? [{ key: `branch ${id}`, heading: name }, ...members.map((item) => ({ key: keyOf(item), item }))]
      : [],
  );
  const filter = grouped && headed.length > 1 && (
    <Select<string | null>
      label={t('circle.branch')}
      options={[{ value: null, label: t('common.all') }, ...headed.map(({ id, name }) => ({ value: id, label: name }))]}
      value={only}
      onChange={setOnly}
    />
  );

  return (
    <List
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={(line) => ('heading' in line ? 'heading' : 'row')}
      undivided
      ListHeaderComponent={
        <Column gap={20}>
          {header}
          {filter}
        </Column>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.apart}
      renderItem={({ item: line }) =>
        'heading' in line ? (
          <Box style={styles.apart}>
            <Section title={line.heading} />
          </Box>
        ) : (
          <>
            {renderRow(line.item)}
            <Hairline />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ apart: { paddingTop: 24 } });
