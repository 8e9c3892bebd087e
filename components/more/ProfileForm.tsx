import { zodResolver } from '@hookform/resolvers/zod';
import { MISSING_FIGURE } from '@tonkla/domain/numberFormat';
import {
  MAX_DISPLAY_NAME_LENGTH,
  ProfileUpdateSchema,
  type ProfileUpdate,
  type User,
} from '@tonkla/domain/schemas/member';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import Column from '@/components/ui/Column';
import DetailRow from '@/components/ui/DetailRow';
import DiscardGuard from '@/components/ui/DiscardGuard';
import FormField from '@/components/ui/FormField';
import OfflineGuard from '@/components/ui/OfflineGuard';
import RowGroup from '@/components/ui/RowGroup';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useServices } from '@/services/context';
import { openSupportForm } from '@/utils/navigation';

interface ProfileFormProps {
  user: User;
}

export default function ProfileForm({ user }: ProfileFormProps) {
  const { t } = useTranslation();
  const { showToast } = useServices();
  const update = useUpdateProfile();
  const form = useForm<ProfileUpdate>({
    resolver: zodResolver(ProfileUpdateSchema),
    values: { displayName: user.displayName },
  });

  function saveProfile(values: ProfileUpdate): void {
    update.run(values, ({ displayName }) => {
      form.reset({ displayName });
      showToast({ kind: 'success', title: t('profile.saved') });
    });
  }

  return (
    <>
      <OfflineGuard>
        {(isOffline) => (
          <Column gap="card">
            <FormField
              control={form.control}
              name="displayName"
              label={t('profile.displayName')}
              maxLength={MAX_DISPLAY_NAME_LENGTH}
              isDisabled={isOffline}
            />
            <Button
              label={t('profile.save')}
              isDisabled={isOffline || !form.formState.isDirty}
              isBusy={update.isPending}
              onPress={form.handleSubmit(saveProfile)}
            />
          </Column>
        )}
      </OfflineGuard>
      <Column gap="sm">
        <RowGroup title={t('profile.memberAccount')}>
          <DetailRow label={t('profile.name')} value={user.name ?? MISSING_FIGURE} />
          <DetailRow label={t('profile.email')} value={user.email} />
          <DetailRow label={t('profile.phone')} value={user.phone ?? MISSING_FIGURE} />
          <DetailRow label={t('profile.memberId')} value={user.memberId ?? MISSING_FIGURE} />
        </RowGroup>
        <Caption>{t('profile.note')}</Caption>
        <Button isCompact variant="text" label={t('support.write')} onPress={openSupportForm} />
      </Column>
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </>
  );
}
