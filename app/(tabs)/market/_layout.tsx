export { default } from '@/components/app/TabStack';

export const unstable_settings = { anchor: 'index' };
