export { PrivacyScreen as default } from '@/components/settings/legal-screens';
