import type { Interval } from '../geometry/types';

interface LabelSlot {
  preferredCenter: number;
  size: number;
}

/** Labels that touch, and so move as one. */
interface Cluster {
  labelCount: number;
  size: number;
  /** The sum of the starts that the cluster would have with each label at its preferred centre. */
  startSum: number;
}

/**
 * Pool adjacent violators: returns centres that keep the order of `slots`, never overlap, and are
 * nearest to the preferred ones by least squares. The sizes must sum to no more than `range`.
 */
export function spreadLabels(slots: readonly LabelSlot[], range: Interval): number[] {
  const getStart = ({ startSum, labelCount, size }: Cluster): number =>
    Math.max(range.min, Math.min(startSum / labelCount, range.max - size));

  const clusters: Cluster[] = [];
  for (const { preferredCenter, size } of slots) {
    let cluster = { labelCount: 1, size, startSum: preferredCenter - size / 2 };
    while (clusters.length > 0) {
      const previous = clusters[clusters.length - 1];
      if (getStart(previous) + previous.size <= getStart(cluster)) break;
      clusters.pop();
      cluster = {
        labelCount: previous.labelCount + cluster.labelCount,
        size: previous.size + cluster.size,
        startSum: previous.startSum + cluster.startSum - cluster.labelCount * previous.size,
      };
    }
    clusters.push(cluster);
  }

  const centers: number[] = [];
  for (const cluster of clusters) {
    let start = getStart(cluster);
    for (const { size } of slots.slice(centers.length, centers.length + cluster.labelCount)) {
      centers.push(start + size / 2);
      start += size;
    }
  }
  return centers;
}
