export { RulesSheet as default } from '@/components/game/rules-sheet';
