import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { getProjectKind, PROJECT_KIND_STYLES } from '@/components/projects/projectKind';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { savePreferences } from '@/store/preferences/preferencesThunks';
import { selectActiveProjects } from '@/store/projects/projectSelectors';

interface ProjectSwitcherSheetProps {
  selectedId: string;
  onClose: () => void;
}

export function ProjectSwitcherSheet({ selectedId, onClose }: ProjectSwitcherSheetProps) {
  const { t } = useTranslation('home');
  const dispatch = useAppDispatch();
  const projects = useAppSelector(selectActiveProjects);
  const [switchProject] = useAction((lastProjectId: string) => {
    onClose();
    return dispatch(savePreferences({ lastProjectId }));
  });

  function openProjectForm(): void {
    onClose();
    router.push('/project/new');
  }

  return (
    <Sheet
      title={t('switcher.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('switcher.create')}
          icon="add"
          variant="tinted"
          onPress={openProjectForm}
        />
      }
    >
      <Column role="radiogroup">
        {projects.map((project) => (
          <Touchable
            key={project.id}
            role="radio"
            aria-label={project.name}
            aria-checked={project.id === selectedId}
            onPress={() => switchProject(project.id)}
          >
            <ListRow
              {...PROJECT_KIND_STYLES[getProjectKind(project)]}
              title={project.name}
              subtitle={project.siteAddress}
              trailing={
                project.id === selectedId && (
                  <Icon name="checkmark-circle" size="lg" color={colors.primary.text} />
                )
              }
            />
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}
