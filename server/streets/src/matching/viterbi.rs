//! Finds the connected route along the roads whose shape best fits a track.
//!
//! GPS error drifts slowly, so the shape of a track says more than its distance from a road. At
//! each sample the walker is at a nearby node or off the roads. Costs are in meters.

use std::cell::OnceCell;

use glam::DVec3;
use itertools::Itertools;
use petgraph::graph::{EdgeIndex, NodeIndex};

use super::step_graph::{SearchTree, StepGraph};
use super::track::{MAX_ROAD_DISTANCE_M, SAMPLE_STEP_M, Track};
use crate::geometry::{PointIndex, index_points};

/// A track that cuts a corner advances further along the road than its own length.
const MAX_ADVANCE_M: f64 = 2.5 * SAMPLE_STEP_M;
/// The cost of a sample at `MAX_ROAD_DISTANCE_M`. It grows with the square of the distance.
const MAX_DISTANCE_COST: f64 = 0.4 * SAMPLE_STEP_M;
/// Slightly less than the cost of a sample that moves at a right angle to the road.
const OFF_ROAD_COST: f64 = 0.9 * SAMPLE_STEP_M;
/// The cost of joining or leaving the roads.
const SWITCH_COST: f64 = 2.0 * SAMPLE_STEP_M;

/// The cheapest way to be at `node` at one sample.
#[derive(Clone, Copy)]
struct State {
    /// `None` is off the roads.
    node: Option<NodeIndex>,
    cost: f64,
    /// The index of the preceding state in the previous layer.
    previous_index: usize,
}

/// The states of one sample. The one at `OFF_ROAD_INDEX` is off the roads.
type Layer = Vec<State>;
const OFF_ROAD_INDEX: usize = 0;

/// Returns the steps that `track` follows, in the order walked.
pub(super) fn find_route(graph: &StepGraph, track: &Track) -> Vec<EdgeIndex> {
    let mut decoder = Decoder {
        graph,
        node_index: index_points(graph.node_weights().copied()),
        search_trees: graph.node_indices().map(|_| OnceCell::new()).collect(),
        state_index_by_node: vec![None; graph.node_count()],
    };
    let mut route = Vec::new();
    for samples in &track.runs {
        for nodes in decoder.decode_nodes(samples).into_iter().tuple_windows() {
            if let (Some(from), Some(to)) = nodes {
                route.extend(decoder.get_search_tree(to).trace_steps(from));
            }
        }
    }
    route
}

struct Decoder<'a> {
    graph: &'a StepGraph<'a>,
    node_index: PointIndex,
    search_trees: Vec<OnceCell<SearchTree>>,
    /// The index of each node in the previous layer, while the next one is calculated.
    state_index_by_node: Vec<Option<usize>>,
}

impl Decoder<'_> {
    fn get_search_tree(&self, node: NodeIndex) -> &SearchTree {
        self.search_trees[node.index()]
            .get_or_init(|| SearchTree::new(self.graph, node, MAX_ADVANCE_M))
    }

    /// Returns the node of each sample.
    fn decode_nodes(&mut self, samples: &[DVec3]) -> Vec<Option<NodeIndex>> {
        let mut layers = vec![self.create_layer(samples[0])];
        for (index, (&from, &to)) in samples.iter().tuple_windows().enumerate() {
            let mut layer = self.create_layer(to);
            self.link_layers(&layers[index], &mut layer, to - from);
            layers.push(layer);
        }

        let mut index = find_cheapest_index(&layers[layers.len() - 1]);
        let mut nodes = Vec::new();
        for layer in layers.iter().rev() {
            nodes.push(layer[index].node);
            index = layer[index].previous_index;
        }
        nodes.reverse();
        nodes
    }

    /// Returns the states of `sample`, with only their own costs.
    fn create_layer(&self, sample: DVec3) -> Layer {
        let max_distance_m2 = MAX_ROAD_DISTANCE_M.powi(2);
        let road_states = (self.node_index)
            .locate_within_distance(sample.into(), max_distance_m2)
            .map(|item| {
                let node = NodeIndex::new(item.data);
                let distance_m2 = self.graph[node].distance_squared(sample);
                (
                    Some(node),
                    MAX_DISTANCE_COST * distance_m2 / max_distance_m2,
                )
            });
        std::iter::once((None, OFF_ROAD_COST))
            .chain(road_states)
            .map(|(node, cost)| State {
                node,
                cost,
                previous_index: OFF_ROAD_INDEX,
            })
            .collect()
    }

    /// Gives each state of `layer` its cheapest predecessor. A move along the roads costs the
    /// difference between its vector and `track_move`.
    fn link_layers(&mut self, previous: &Layer, layer: &mut Layer, track_move: DVec3) {
        self.set_state_indices(previous, Some);
        for state in layer {
            let mut best = (previous[OFF_ROAD_INDEX].cost, OFF_ROAD_INDEX);
            if let Some(node) = state.node {
                best.0 += SWITCH_COST;
                for origin in self.get_search_tree(node).nodes() {
                    if let Some(index) = self.state_index_by_node[origin.index()] {
                        let road_move = self.graph[node] - self.graph[origin];
                        let cost = previous[index].cost + road_move.distance(track_move);
                        best = choose_cheaper(best, (cost, index));
                    }
                }
            } else {
                let index = find_cheapest_index(previous);
                best = choose_cheaper(best, (previous[index].cost + SWITCH_COST, index));
            }
            state.cost += best.0;
            state.previous_index = best.1;
        }
        self.set_state_indices(previous, |_| None);
    }

    fn set_state_indices(&mut self, layer: &Layer, get_value: fn(usize) -> Option<usize>) {
        for (index, state) in layer.iter().enumerate() {
            if let Some(node) = state.node {
                self.state_index_by_node[node.index()] = get_value(index);
            }
        }
    }
}

/// Each argument is a cost and a state index.
fn choose_cheaper(first: (f64, usize), second: (f64, usize)) -> (f64, usize) {
    if second.0 < first.0 { second } else { first }
}

fn find_cheapest_index(layer: &Layer) -> usize {
    let costs = layer.iter().map(|state| state.cost);
    costs
        .position_min_by(f64::total_cmp)
        .unwrap_or(OFF_ROAD_INDEX)
}
