import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Row } from './layout';

/** A secondary button beside a wider primary one. They stack when their labels do not fit one line. */
export function ButtonPair({ secondary, primary }: Partial<Record<'secondary' | 'primary', ButtonProps>>) {
  return (
    <Row gap="xs" isWrapping>
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      {primary && <Button {...primary} style={styles.primary} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 5, maxWidth: '100%' },
});
