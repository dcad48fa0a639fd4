import { Column, Text } from '../kit';

/** One large figure of a lead card. */
export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column role="group" aria-label={label} gap={0} style={{ flexGrow: 1, flexBasis: 104 }}>
      <Text variant="figure">{value}</Text>
      <Text variant="detail" colour="leadQuiet">
        {label}
      </Text>
    </Column>
  );
}

/** A figure as `write` puts it, or a dash where there is no data. */
export const shown = (value: number | null, write: (value: number) => string): string =>
  value === null ? '—' : write(value);
