import { runCleanUps } from '@/test/cleanUp';

afterEach(runCleanUps);
