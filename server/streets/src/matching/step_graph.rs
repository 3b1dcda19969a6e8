//! The sections near a track, as a graph whose edges are steps of a few meters.

use std::collections::HashMap;

use glam::DVec3;
use itertools::Itertools;
use petgraph::graph::{EdgeIndex, NodeIndex, UnGraph};
use petgraph::visit::EdgeRef;

use super::track::{MAX_ROAD_DISTANCE_M, Track};
use crate::geometry::{Curve, Position, get_endpoints, index_points};
use crate::network::Section;

pub(super) const MAX_STEP_LENGTH_M: f64 = 5.0;
const TYPICAL_TREE_SIZE: usize = 12;

pub(super) struct Step<'a> {
    pub section: &'a Section,
    pub midpoint: DVec3,
    pub heading: DVec3,
    pub length_m: f64,
}

/// The steps of one section have consecutive indices.
pub(super) type StepGraph<'a> = UnGraph<DVec3, Step<'a>>;

/// Returns the graph, and the nodes within `MAX_ROAD_DISTANCE_M` of each sample of `track`.
pub(super) fn build_step_graph<'a>(
    track: &Track,
    sections: &'a [Section],
) -> (StepGraph<'a>, Vec<Vec<NodeIndex>>) {
    let samples = index_points(track.runs.iter().flatten().copied());
    let mut nodes_by_sample = vec![Vec::new(); samples.size()];
    let mut graph = StepGraph::default();
    let mut junctions = HashMap::new();
    // Ties between routes must not depend on the order in which sections were loaded.
    for section in sections.iter().sorted_by_key(|section| section.id) {
        let curve = Curve::from(&section.line);
        let radius_m = MAX_ROAD_DISTANCE_M + curve.length_m() / 2.0;
        let mut nearby_samples = samples
            .locate_within_distance(curve.midpoint().into(), radius_m.powi(2))
            .peekable();
        let previous_node_count = graph.node_count();
        if nearby_samples.peek().is_some() {
            add_section(&mut graph, &mut junctions, section, &curve);
        }
        for sample in nearby_samples {
            let point = DVec3::from(*sample.geom());
            let new_nodes = (previous_node_count..graph.node_count()).map(NodeIndex::new);
            nodes_by_sample[sample.data].extend(new_nodes.filter(|&node| {
                graph[node].distance_squared(point) <= MAX_ROAD_DISTANCE_M.powi(2)
            }));
        }
    }
    (graph, nodes_by_sample)
}

fn add_section<'a>(
    graph: &mut StepGraph<'a>,
    junctions: &mut HashMap<Position, NodeIndex>,
    section: &'a Section,
    curve: &Curve,
) {
    let points = curve.sample_points(MAX_STEP_LENGTH_M);
    let last_index = points.len() - 1;
    let [start, end] = get_endpoints(&section.line);
    let [mut from_node, end_node] = [(start, 0), (end, last_index)].map(|(position, index)| {
        *junctions
            .entry(position)
            .or_insert_with(|| graph.add_node(points[index]))
    });
    for index in 1..=last_index {
        let (from, to) = (points[index - 1], points[index]);
        let to_node = if index == last_index {
            end_node
        } else {
            graph.add_node(to)
        };
        let step = Step {
            section,
            midpoint: from.midpoint(to),
            heading: (to - from).normalize_or_zero(),
            length_m: from.distance(to),
        };
        graph.add_edge(from_node, to_node, step);
        from_node = to_node;
    }
}

/// The nodes that a breadth-first search reaches within a distance along the roads.
pub(super) struct SearchTree(Vec<SearchEntry>);

struct SearchEntry {
    node: NodeIndex,
    distance_m: f32,
    /// The index of the previous entry, and the step from it.
    parent: Option<(u32, EdgeIndex)>,
}

impl SearchTree {
    pub fn new(graph: &StepGraph, root: NodeIndex, max_distance_m: f64) -> Self {
        let mut entries = Vec::with_capacity(TYPICAL_TREE_SIZE);
        entries.push(SearchEntry {
            node: root,
            distance_m: 0.0,
            parent: None,
        });
        let mut index = 0;
        while index < entries.len() {
            for edge in graph.edges(entries[index].node) {
                let node = edge.target();
                let distance_m = f64::from(entries[index].distance_m) + edge.weight().length_m;
                if distance_m <= max_distance_m && entries.iter().all(|entry| entry.node != node) {
                    entries.push(SearchEntry {
                        node,
                        distance_m: distance_m as f32,
                        parent: Some((index as u32, edge.id())),
                    });
                }
            }
            index += 1;
        }
        Self(entries)
    }

    /// Includes the root.
    pub fn nodes(&self) -> impl Iterator<Item = NodeIndex> {
        self.0.iter().map(|entry| entry.node)
    }

    /// Returns the steps from `node` to the root.
    pub fn trace_steps(&self, node: NodeIndex) -> impl Iterator<Item = EdgeIndex> {
        let entry = self.0.iter().find(|entry| entry.node == node);
        let parent = entry.and_then(|entry| entry.parent);
        std::iter::successors(parent, |&(index, _)| self.0[index as usize].parent)
            .map(|(_, step)| step)
    }
}
