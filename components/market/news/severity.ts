import type { Severity } from '@tonkla/domain/schemas/news';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

export const SEVERITY_APPEARANCES: Record<Severity, { tone: Tone; icon: IconName }> = {
  info: { tone: 'info', icon: 'announcement' },
  warning: { tone: 'warning', icon: 'warning' },
  halt: { tone: 'down', icon: 'halt' },
};
