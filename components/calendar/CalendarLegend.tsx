import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayMarkerIcon } from '@/components/calendar/DayMarkerIcon';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import type { DayMarker, ProjectUnits } from '@/store/calendar/calendarSelectors';
import { formatUnits } from '@/utils/format';

interface CalendarLegendProps {
  projectUnits: ProjectUnits[];
  markers: DayMarker[];
}

export function CalendarLegend({ projectUnits, markers }: CalendarLegendProps) {
  const { t } = useTranslation(['calendar', 'journal']);

  return (
    <Column gap="xs" style={styles.legend}>
      {projectUnits.map(({ project, color, workUnits }) => (
        <Row key={project.id} accessible>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Column fill>
            <AppText variant="caption" numberOfLines={2}>
              {project.name}
            </AppText>
          </Column>
          <AppText variant="label" tabular>
            {t('journal:unitCount', { units: formatUnits(workUnits) })}
          </AppText>
        </Row>
      ))}
      <Row wrap gap="xs">
        {markers.map((marker) => (
          <Row key={marker} style={styles.marker}>
            <View style={styles.swatch}>
              <DayMarkerIcon marker={marker} />
            </View>
            <AppText variant="caption" tone="secondary">
              {t(`markers.${marker}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { paddingTop: spacing.xs, paddingHorizontal: spacing.md },
  swatch: {
    width: spacing.lg,
    height: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
  },
  marker: { maxWidth: '100%', paddingRight: spacing.md },
});
