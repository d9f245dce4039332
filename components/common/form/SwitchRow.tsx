import { StyleSheet, Switch } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/constants/theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the touch target; screen readers focus the switch itself. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Row gap="md">
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow title={label} subtitle={hint} />
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.controlBorder, true: colors.primary.fill }}
        thumbColor={colors.page}
        ios_backgroundColor={colors.controlBorder}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, switch: { alignSelf: 'center' } });
