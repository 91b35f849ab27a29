export { TermsScreen as default } from '@/components/settings/legal-screens';
