import type { Project } from '@harupum/domain/project';
import { useLocalSearchParams } from 'expo-router';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectProject } from '@/store/projects/projectSelectors';

/** Returns the project of a route under `project/[id]`. */
export function useRouteProject(): Project | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAppSelector((state) => selectProject(state, id));
}
