import { useWidthClass } from '../../theme';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';

/** The largest type in which a figure of this many letters fits its card. A figure must not wrap. */
function typeFor(letters: number, desktop: boolean): 'figure' | 'heading' | 'label' {
  if (letters <= (desktop ? 14 : 8)) return 'figure';
  return desktop || letters <= 11 ? 'heading' : 'label';
}

export function ReportTotals({ totals }: { totals: readonly { label: string; text: string }[] }) {
  const { tablet, desktop } = useWidthClass();
  const variant = typeFor(Math.max(...totals.map(({ text }) => text.length)), desktop);
  return (
    <Grid columns={tablet ? 4 : 2}>
      {totals.map(({ label, text }) => (
        <Card key={label} accessible aria-label={`${label}: ${text}`} role="group" style={{ flexGrow: 1, gap: 0 }}>
          <Text variant={variant}>{text}</Text>
          <Text variant="small" tone="secondary">
            {label}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}
