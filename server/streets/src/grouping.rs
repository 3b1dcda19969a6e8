//! Decides which sections form one street.

use std::collections::VecDeque;

use glam::DVec3;
use itertools::Itertools;
use petgraph::graph::{EdgeIndex, NodeIndex};
use petgraph::unionfind::UnionFind;
use petgraph::visit::EdgeRef;

use crate::geometry::{Curve, index_points};
use crate::graph::{RoadGraph, find_adjacent_edges, get_edge_nodes, sum_length_m};
use crate::tags::{RoadClass, normalize_name};

/// Sections of one name lie together when their midpoints are this close.
const MAX_MIDPOINT_GAP_M: f64 = 300.0;
const MAX_SPUR_LENGTH_M: f64 = 200.0;
/// The cosine of the largest turn at which an unnamed road continues through a junction.
const MIN_CONTINUATION_COSINE: f64 = 0.5;
const JUNCTION_HEADING_RADIUS_M: f64 = 30.0;

/// A partition of the graph's edges.
pub(crate) struct Partition {
    pub groups: Vec<Vec<EdgeIndex>>,
    group_index_by_edge: Vec<usize>,
}

impl Partition {
    fn new(groups: Vec<Vec<EdgeIndex>>) -> Self {
        let mut group_index_by_edge = vec![0; groups.iter().map(Vec::len).sum()];
        for (index, edges) in groups.iter().enumerate() {
            for edge in edges {
                group_index_by_edge[edge.index()] = index;
            }
        }
        Self {
            groups,
            group_index_by_edge,
        }
    }

    pub fn get_group_index(&self, edge: EdgeIndex) -> usize {
        self.group_index_by_edge[edge.index()]
    }
}

/// Returns one group for each street. Its first edge has its name or number, if it has one.
pub(crate) fn group_edges(graph: &RoadGraph) -> Partition {
    let mut sets = UnionFind::new(graph.edge_count());
    join_by_label(graph, &mut sets);
    for node in graph.node_indices() {
        join_unlabeled_at_node(graph, node, &mut sets);
    }
    let groups = graph
        .edge_indices()
        .into_group_map_by(|edge| sets.find_mut(edge.index()));
    // Sorted, so that equal input gives equal output.
    absorb_spurs(
        graph,
        &Partition::new(groups.into_values().sorted().collect()),
    )
}

fn join_by_label(graph: &RoadGraph, sets: &mut UnionFind<usize>) {
    let edges_by_label = graph
        .edge_indices()
        .filter_map(|edge| Some((normalize_name(graph[edge].road.label()?), edge)))
        .into_group_map();
    for edges in edges_by_label.into_values() {
        let index = index_points(edges.iter().map(|&edge| graph[edge].midpoint));
        for item in &index {
            for other in index.locate_within_distance(*item.geom(), MAX_MIDPOINT_GAP_M.powi(2)) {
                sets.union(edges[item.data].index(), edges[other.data].index());
            }
        }
    }
}

/// Connected residential roads are one estate. Other roads continue in pairs, straightest first.
fn join_unlabeled_at_node(graph: &RoadGraph, node: NodeIndex, sets: &mut UnionFind<usize>) {
    let is_junction = graph.edges(node).count() > 2;
    let pairs = graph
        .edges(node)
        .filter(|edge| edge.weight().road.label().is_none())
        .map(|edge| edge.id())
        .tuple_combinations();
    let mut continuations = Vec::new();
    for (first, second) in pairs {
        let roads = [graph[first].road, graph[second].road];
        let residential_count = (roads.iter())
            .filter(|road| road.class == RoadClass::Residential)
            .count();
        if residential_count == 2
            || (residential_count == 0 && !is_junction)
            || roads.iter().all(|road| road.is_roundabout)
        {
            sets.union(first.index(), second.index());
        } else if roads[0].class == roads[1].class {
            let cosine = -calculate_exit_heading(graph, node, first)
                .dot(calculate_exit_heading(graph, node, second));
            continuations.push((cosine, [first, second]));
        }
    }

    continuations.sort_by(|first, second| second.0.total_cmp(&first.0));
    let is_only_continuation = continuations.len() == 1;
    let mut paired_edges = Vec::new();
    for (cosine, pair) in continuations {
        let is_free = pair.iter().all(|edge| !paired_edges.contains(edge));
        if is_free && (is_only_continuation || cosine >= MIN_CONTINUATION_COSINE) {
            sets.union(pair[0].index(), pair[1].index());
            paired_edges.extend(pair);
        }
    }
}

/// Returns the direction in which `edge` leaves `node`.
fn calculate_exit_heading(graph: &RoadGraph, node: NodeIndex, edge: EdgeIndex) -> DVec3 {
    let curve = Curve::from(&graph[edge].line);
    if get_edge_nodes(graph, edge)[0] == node {
        curve.calculate_heading(0.0, JUNCTION_HEADING_RADIUS_M)
    } else {
        -curve.calculate_heading(curve.length_m(), JUNCTION_HEADING_RADIUS_M)
    }
}

/// Adds each short unnamed group to the most important street that it touches, directly or
/// through other short groups. Short groups that reach no street form one together.
fn absorb_spurs(graph: &RoadGraph, partition: &Partition) -> Partition {
    let groups = &partition.groups;
    let get_road = |index: usize| graph[groups[index][0]].road;
    let (spur_indices, street_indices): (Vec<_>, Vec<_>) = (0..groups.len())
        .sorted_by_key(|&index| get_road(index).rank())
        .partition(|&index| {
            get_road(index).name.is_none()
                && sum_length_m(graph, &groups[index]) <= MAX_SPUR_LENGTH_M
        });

    let mut streets = Vec::new();
    let mut is_assigned = vec![false; groups.len()];
    let remaining_spurs = spur_indices.into_iter().map(|index| vec![index]);
    for root_indices in std::iter::once(street_indices).chain(remaining_spurs) {
        // A breadth-first search from all roots at once. An item is a group and its street.
        let mut queue: VecDeque<_> = root_indices
            .into_iter()
            .map(|index| (index, None))
            .collect();
        while let Some((index, street_index)) = queue.pop_front() {
            if std::mem::replace(&mut is_assigned[index], true) {
                continue;
            }
            let street_index = street_index.unwrap_or_else(|| {
                streets.push(Vec::new());
                streets.len() - 1
            });
            streets[street_index].extend(&groups[index]);
            let neighbor_indices = find_adjacent_edges(graph, &groups[index])
                .map(|edge| partition.get_group_index(edge))
                .filter(|&index| !is_assigned[index]);
            queue.extend(neighbor_indices.map(|index| (index, Some(street_index))));
        }
    }
    Partition::new(streets)
}
