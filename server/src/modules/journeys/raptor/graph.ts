/** A directed graph. The edges of node `n` are the entries from `offsets[n]` to `offsets[n + 1]`. */
export interface Graph {
  offsets: Int32Array;
  targets: Int32Array;
  weights: Int32Array;
}

/** Parallel arrays, since a large network has too many edges for one object each. */
export class EdgeList {
  readonly sources: number[] = [];
  readonly targets: number[] = [];
  readonly weights: number[] = [];

  add(source: number, target: number, weight: number): void {
    this.sources.push(source);
    this.targets.push(target);
    this.weights.push(weight);
  }
}

export function buildGraph(nodeCount: number, edges: EdgeList): Graph {
  const offsets = new Int32Array(nodeCount + 1);
  for (const source of edges.sources) {
    offsets[source + 1]++;
  }
  for (let node = 0; node < nodeCount; node++) {
    offsets[node + 1] += offsets[node];
  }

  const targets = new Int32Array(edges.sources.length);
  const weights = new Int32Array(edges.sources.length);
  const nextSlots = offsets.slice();
  edges.sources.forEach((source, edge) => {
    const slot = nextSlots[source]++;
    targets[slot] = edges.targets[edge];
    weights[slot] = edges.weights[edge];
  });
  return { offsets, targets, weights };
}

export function getNodeCount(graph: Graph): number {
  return graph.offsets.length - 1;
}

export function visitEdges(
  graph: Graph,
  visit: (source: number, target: number, weight: number) => void,
): void {
  for (let node = 0; node < getNodeCount(graph); node++) {
    for (let edge = graph.offsets[node]; edge < graph.offsets[node + 1]; edge++) {
      visit(node, graph.targets[edge], graph.weights[edge]);
    }
  }
}

export function reverseGraph(graph: Graph): Graph {
  const edges = new EdgeList();
  visitEdges(graph, (source, target, weight) => edges.add(target, source, weight));
  return buildGraph(getNodeCount(graph), edges);
}

/** Removes self-loops, and keeps the lowest weight of each set of parallel edges. */
export function simplifyGraph(graph: Graph): Graph {
  const edges = new EdgeList();
  const lastEdgeByTarget = new Int32Array(getNodeCount(graph));
  visitEdges(graph, (source, target, weight) => {
    if (source === target) {
      return;
    }
    const edge = lastEdgeByTarget[target];
    if (edges.sources[edge] === source && edges.targets[edge] === target) {
      edges.weights[edge] = Math.min(edges.weights[edge], weight);
    } else {
      lastEdgeByTarget[target] = edges.sources.length;
      edges.add(source, target, weight);
    }
  });
  return buildGraph(getNodeCount(graph), edges);
}
