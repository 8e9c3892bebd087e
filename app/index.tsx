import { Redirect } from 'expo-router';

import { useIsMember } from '@/hooks/useSession';
import { useSetting } from '@/hooks/useSettings';

export default function LaunchRedirect() {
  const isMember = useIsMember();
  const [hasChosenVisitor] = useSetting('hasChosenVisitor');
  if (isMember) return <Redirect href="/me" />;
  return <Redirect href={hasChosenVisitor ? '/market' : '/sign-in'} />;
}
