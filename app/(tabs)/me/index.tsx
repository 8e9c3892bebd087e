import EventsSection from '@/components/me/EventsSection';
import FollowedNewsSection from '@/components/me/FollowedNewsSection';
import Greeting from '@/components/me/Greeting';
import LearningSection from '@/components/me/LearningSection';
import PendingDeletionNotice from '@/components/me/PendingDeletionNotice';
import ShortcutsSection from '@/components/me/shortcuts/ShortcutsSection';
import TotalValueCard from '@/components/me/TotalValueCard';
import WatchlistSection from '@/components/me/WatchlistSection';
import ScreenFrame from '@/components/ui/ScreenFrame';
import ScrollBody from '@/components/ui/ScrollBody';

export default function MeScreen() {
  return (
    <ScreenFrame hasTabBar isMemberOnly header={<Greeting />}>
      <ScrollBody isRefreshable>
        <PendingDeletionNotice />
        <TotalValueCard />
        <ShortcutsSection />
        <WatchlistSection />
        <FollowedNewsSection />
        <LearningSection />
        <EventsSection />
      </ScrollBody>
    </ScreenFrame>
  );
}
