import type { RestStatus } from '../../domain/rest';
import type { StatusTone } from '../../styles/theme';
import type { IconName } from '../common';

export const REST_LEVEL_STYLES: Record<RestStatus['level'], { tone: StatusTone; icon: IconName }> = {
    available: { tone: 'success', icon: 'check' },
    limited: { tone: 'warning', icon: 'alert-outline' },
    resting: { tone: 'error', icon: 'bed-outline' },
};
