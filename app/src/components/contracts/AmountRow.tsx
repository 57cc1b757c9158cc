import { useWidthClass } from '../../theme';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string | null;
  strong?: boolean;
}

/** Words on the left and an amount on the right, as on a bill. Large text on a phone puts the amount underneath. */
export function AmountRow({ label, detail, amount, strong }: AmountRowProps) {
  const variant = strong ? 'strong' : 'body';
  const { cramped } = useWidthClass();
  const Line = cramped ? Stack : Row;
  return (
    <Line gap={cramped ? 'xs' : 'md'} style={!cramped && { alignItems: 'flex-start' }}>
      <Stack grow={!cramped} gap="xs">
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
    </Line>
  );
}
