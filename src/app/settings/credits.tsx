export { CreditsScreen as default } from '@/components/settings/legal-screens';
