import type { Settings } from '../../domain/model';
import { createChangeThunk } from '../createChangeThunk';

export const changeSettings = createChangeThunk('settings/changed', (_database, settings: Partial<Settings>) => ({ settings }));
