//! Cuts ways into sections, which form the edges of a graph.

use std::collections::{HashMap, HashSet};

use geo_types::LineString;
use glam::DVec3;
use itertools::Itertools;
use petgraph::graph::{EdgeIndex, NodeIndex, UnGraph};
use petgraph::visit::EdgeRef;

use crate::extract::Way;
use crate::geometry::{Curve, Position, get_endpoints, split_evenly};
use crate::tags::Road;

pub(crate) const MAX_SECTION_LENGTH_M: f64 = 100.0;

pub(crate) struct Edge<'a> {
    pub road: &'a Road,
    /// Runs from the edge's source node to its target node.
    pub line: LineString,
    pub length_m: f64,
    pub midpoint: DVec3,
}

pub(crate) type RoadGraph<'a> = UnGraph<(), Edge<'a>>;

pub(crate) fn build_graph<'a>(ways: &[&'a Way]) -> RoadGraph<'a> {
    let runs = remove_duplicate_legs(ways);
    let junctions = find_junctions(&runs);
    let mut graph = RoadGraph::default();
    let mut nodes = HashMap::new();
    for (road, positions) in runs {
        for line in split_at_junctions(positions, &junctions)
            .flat_map(|part| split_evenly(part, MAX_SECTION_LENGTH_M))
        {
            let [source, target] = get_endpoints(&line)
                .map(|position| *nodes.entry(position).or_insert_with(|| graph.add_node(())));
            let curve = Curve::from(&line);
            let edge = Edge {
                road,
                line,
                length_m: curve.length_m(),
                midpoint: curve.midpoint(),
            };
            graph.add_edge(source, target, edge);
        }
    }
    graph
}

/// Returns the runs of each way that no earlier way contains. Overlapping files repeat ways.
fn remove_duplicate_legs<'a>(ways: &[&'a Way]) -> Vec<(&'a Road, &'a [Position])> {
    let mut legs = HashSet::new();
    let mut runs = Vec::new();
    for Way { road, positions } in ways {
        let way_runs = positions.chunk_by(|&from, &to| legs.insert((from.min(to), from.max(to))));
        runs.extend(way_runs.filter(|run| run.len() > 1).map(|run| (road, run)));
    }
    runs
}

fn find_junctions(runs: &[(&Road, &[Position])]) -> HashSet<Position> {
    runs.iter()
        .flat_map(|(_, positions)| positions.iter().copied())
        .sorted_unstable()
        .dedup_with_count()
        .filter_map(|(count, position)| (count > 1).then_some(position))
        .collect()
}

fn split_at_junctions<'a>(
    positions: &'a [Position],
    junctions: &HashSet<Position>,
) -> impl Iterator<Item = &'a [Position]> {
    let last_index = positions.len() - 1;
    (0..=last_index)
        .filter(move |&index| {
            index == 0 || index == last_index || junctions.contains(&positions[index])
        })
        .tuple_windows()
        .map(|(start, end)| &positions[start..=end])
}

/// Returns the source and the target of `edge`.
pub(crate) fn get_edge_nodes<N, E>(graph: &UnGraph<N, E>, edge: EdgeIndex) -> [NodeIndex; 2] {
    let edge = &graph.raw_edges()[edge.index()];
    [edge.source(), edge.target()]
}

/// Returns the edges at both nodes of each of `edges`, including `edges` themselves.
pub(crate) fn find_adjacent_edges(
    graph: &RoadGraph,
    edges: &[EdgeIndex],
) -> impl Iterator<Item = EdgeIndex> {
    edges
        .iter()
        .flat_map(|&edge| get_edge_nodes(graph, edge))
        .flat_map(|node| graph.edges(node).map(|edge| edge.id()))
}

pub(crate) fn sum_length_m(graph: &RoadGraph, edges: &[EdgeIndex]) -> f64 {
    edges.iter().map(|&edge| graph[edge].length_m).sum()
}
