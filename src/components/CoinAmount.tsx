import type { ColorName } from '@/design/colors';
import { typography } from '@/design/typography';
import { CoinIcon } from './CoinIcon';
import { Row } from './layout';
import { Text } from './Text';

interface CoinAmountProps {
  amount: number;
  variant?: 'bodyBold' | 'smallBold';
  color?: ColorName;
}

export function CoinAmount({ amount, variant = 'bodyBold', color }: CoinAmountProps) {
  return (
    <Row accessible role="img" aria-label={`${amount} coins`} style={{ gap: 6 }}>
      <CoinIcon size={typography[variant].lineHeight - 2} />
      <Text variant={variant} color={color}>
        {amount}
      </Text>
    </Row>
  );
}
