export { BlockedUsersScreen as default } from '@/components/settings/blocked-users-screen';
