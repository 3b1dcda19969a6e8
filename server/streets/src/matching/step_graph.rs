//! The sections near a track, as a graph whose edges are steps of a few meters.

use std::collections::HashMap;

use glam::DVec3;
use itertools::Itertools;
use petgraph::graph::{EdgeIndex, NodeIndex, UnGraph};
use petgraph::visit::EdgeRef;

use super::track::{MAX_ROAD_DISTANCE_M, Track};
use crate::geometry::{Curve, get_endpoints, index_points};
use crate::network::Section;

pub(super) const MAX_STEP_LENGTH_M: f64 = 5.0;

pub(super) struct Step<'a> {
    pub section: &'a Section,
    pub midpoint: DVec3,
    pub heading: DVec3,
    pub length_m: f64,
}

/// The steps of one section have consecutive indices.
pub(super) type StepGraph<'a> = UnGraph<DVec3, Step<'a>>;

pub(super) fn build_step_graph<'a>(track: &Track, sections: &'a [Section]) -> StepGraph<'a> {
    let samples = index_points(track.runs.iter().flatten().copied());
    let nearby_sections = sections
        .iter()
        .map(|section| (section, Curve::from(&section.line)))
        .filter(|(_, curve)| {
            let radius_m = MAX_ROAD_DISTANCE_M + curve.length_m() / 2.0;
            let mut nearby =
                samples.locate_within_distance(curve.midpoint().into(), radius_m.powi(2));
            nearby.next().is_some()
        })
        // Ties between routes must not depend on the order in which sections were loaded.
        .sorted_by_key(|(section, _)| section.id);

    let mut graph = StepGraph::default();
    let mut junctions = HashMap::new();
    for (section, curve) in nearby_sections {
        let points = curve.sample_points(MAX_STEP_LENGTH_M);
        let [start, end] = get_endpoints(&section.line);
        let mut from_node = *junctions
            .entry(start)
            .or_insert_with(|| graph.add_node(points[0]));
        for (index, (&from, &to)) in points.iter().tuple_windows().enumerate() {
            let to_node = if index + 2 == points.len() {
                *junctions.entry(end).or_insert_with(|| graph.add_node(to))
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
    graph
}

/// The nodes that a breadth-first search reaches within a distance along the roads.
pub(super) struct SearchTree(Vec<SearchEntry>);

struct SearchEntry {
    node: NodeIndex,
    distance_m: f64,
    /// The index of the previous entry, and the step from it.
    parent: Option<(usize, EdgeIndex)>,
}

impl SearchTree {
    pub fn new(graph: &StepGraph, root: NodeIndex, max_distance_m: f64) -> Self {
        let mut entries = vec![SearchEntry {
            node: root,
            distance_m: 0.0,
            parent: None,
        }];
        let mut index = 0;
        while index < entries.len() {
            for edge in graph.edges(entries[index].node) {
                let node = edge.target();
                let distance_m = entries[index].distance_m + edge.weight().length_m;
                if distance_m <= max_distance_m && entries.iter().all(|entry| entry.node != node) {
                    entries.push(SearchEntry {
                        node,
                        distance_m,
                        parent: Some((index, edge.id())),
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
        std::iter::successors(parent, |&(index, _)| self.0[index].parent).map(|(_, step)| step)
    }
}
