import { useLocalReminders } from '@/hooks/useLocalReminders';

export default function LocalReminderScheduler() {
  useLocalReminders();
  return null;
}
