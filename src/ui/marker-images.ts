import type { ImageRequireSource } from 'react-native';

import anomalyImage from '../../assets/markers/anomaly.png';
import cluster2Image from '../../assets/markers/cluster-2.png';
import cluster3Image from '../../assets/markers/cluster-3.png';
import cluster4Image from '../../assets/markers/cluster-4.png';
import cluster5Image from '../../assets/markers/cluster-5.png';
import cluster6Image from '../../assets/markers/cluster-6.png';
import cluster7Image from '../../assets/markers/cluster-7.png';
import cluster8Image from '../../assets/markers/cluster-8.png';
import cluster9Image from '../../assets/markers/cluster-9.png';
import cluster10Image from '../../assets/markers/cluster-10.png';
import cluster20Image from '../../assets/markers/cluster-20.png';
import cluster50Image from '../../assets/markers/cluster-50.png';
import cluster100Image from '../../assets/markers/cluster-100.png';
import crowdingImage from '../../assets/markers/crowding.png';
import delayImage from '../../assets/markers/delay.png';
import destinationImage from '../../assets/markers/destination.png';
import incidentImage from '../../assets/markers/incident.png';
import lostItemImage from '../../assets/markers/lost-item.png';
import originImage from '../../assets/markers/origin.png';
import pendingImage from '../../assets/markers/pending.png';
import stationImage from '../../assets/markers/station.png';
import userImage from '../../assets/markers/user.png';
import worksImage from '../../assets/markers/works.png';
import type { ReportType } from './report-types';

export const REPORT_MARKER_IMAGES: Record<ReportType, ImageRequireSource> = {
  delay: delayImage,
  incident: incidentImage,
  crowding: crowdingImage,
  works: worksImage,
  anomaly: anomalyImage,
  lost_item: lostItemImage,
};

export const MARKER_IMAGES = {
  pending: pendingImage,
  station: stationImage,
  user: userImage,
  origin: originImage,
  destination: destinationImage,
};

const CLUSTER_IMAGES = [
  { minCount: 100, image: cluster100Image },
  { minCount: 50, image: cluster50Image },
  { minCount: 20, image: cluster20Image },
  { minCount: 10, image: cluster10Image },
  { minCount: 9, image: cluster9Image },
  { minCount: 8, image: cluster8Image },
  { minCount: 7, image: cluster7Image },
  { minCount: 6, image: cluster6Image },
  { minCount: 5, image: cluster5Image },
  { minCount: 4, image: cluster4Image },
  { minCount: 3, image: cluster3Image },
];

/** The exact count up to 9, then "10+", "20+", "50+" and "100+". */
export function getClusterMarkerImage(count: number): ImageRequireSource {
  return CLUSTER_IMAGES.find(({ minCount }) => count >= minCount)?.image ?? cluster2Image;
}
