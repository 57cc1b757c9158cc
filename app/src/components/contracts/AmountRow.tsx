import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string | null;
  strong?: boolean;
}

/** Words on the left and an amount on the right, as on a bill. */
export function AmountRow({ label, detail, amount, strong }: AmountRowProps) {
  const variant = strong ? 'strong' : 'body';
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Stack grow gap="xs">
        <Text variant={variant}>{label}</Text>
        {!!detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </Stack>
      <Text variant={variant} style={{ fontVariant: ['tabular-nums'] }}>
        {amount}
      </Text>
    </Row>
  );
}
