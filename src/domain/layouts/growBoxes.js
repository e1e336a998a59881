import sortBy from "lodash/sortBy";

// A box is a centre `{ x, y }` with the `width` and `height` of its magnet at a long edge of 1.

/** Fills each node's `neighbors` with the nodes that it could touch. */
function linkNeighbors(nodes, maxDistance) {
  const sortedNodes = sortBy(nodes, ({ box }) => box.y);
  sortedNodes.forEach((node, index) => {
    for (let otherIndex = index + 1; otherIndex < sortedNodes.length; otherIndex += 1) {
      const other = sortedNodes[otherIndex];
      if (other.box.y - node.box.y > maxDistance) {
        break;
      }
      if (Math.abs(other.box.x - node.box.x) <= maxDistance) {
        node.neighbors.push(other);
        other.neighbors.push(node);
      }
    }
  });
}

/** Returns the long edge at which two boxes touch when both have it. */
function getSharedLimit(box, other) {
  return Math.max(
    (2 * Math.abs(box.x - other.box.x)) / (box.width + other.box.width),
    (2 * Math.abs(box.y - other.box.y)) / (box.height + other.box.height),
  );
}

/** Returns the long edge at which `box` touches `other` at its current size. */
function getRemainingLimit(box, other) {
  return Math.max(
    (2 * Math.abs(box.x - other.box.x) - other.box.width * other.longEdge) / box.width,
    (2 * Math.abs(box.y - other.box.y) - other.box.height * other.longEdge) / box.height,
  );
}

/** Returns a long edge for each of `boxes`, up to `maxLongEdge`, at which none overlap. */
export function growBoxes(boxes, maxLongEdge) {
  const nodes = boxes.map((box) => ({ box, neighbors: [], longEdge: 0 }));
  linkNeighbors(nodes, maxLongEdge * Math.SQRT2);
  // Neighbours first split the space between them evenly; each then takes what is left over.
  for (const getLimit of [getSharedLimit, getRemainingLimit]) {
    for (const node of nodes) {
      node.longEdge = Math.min(
        maxLongEdge,
        ...node.neighbors.map((other) => getLimit(node.box, other)),
      );
    }
  }
  return nodes.map(({ longEdge }) => longEdge);
}
