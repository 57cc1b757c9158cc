import { useWidthClass } from '../../theme';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';

/** How many letters fit a card in a full row. A figure must not wrap, so longer ones get smaller type, then wider cards. */
const LETTERS = { figure: 8, heading: 9, desktopFigure: 14 };

export function ReportTotals({ totals }: { totals: readonly { label: string; text: string }[] }) {
  const { tablet, desktop } = useWidthClass();
  const letters = Math.max(...totals.map(({ text }) => text.length));
  const variant = letters <= (desktop ? LETTERS.desktopFigure : LETTERS.figure) ? 'figure' : 'heading';
  const cardsWide = !desktop && letters > LETTERS.heading ? 2 : 1;
  return (
    <Grid columns={(tablet ? 4 : 2) / cardsWide}>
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
