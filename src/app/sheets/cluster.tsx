export { ClusterSheet as default } from '@/components/map/cluster-sheet';
