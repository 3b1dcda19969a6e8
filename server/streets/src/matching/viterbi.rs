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

/// A track that cuts a corner advances further along the road than its own length.
const MAX_ADVANCE_M: f64 = 2.5 * SAMPLE_STEP_M;
/// The cost of a sample at `MAX_ROAD_DISTANCE_M`. It grows with the square of the distance.
const MAX_DISTANCE_COST: f64 = 0.4 * SAMPLE_STEP_M;
/// Slightly less than the cost of a sample that moves at a right angle to the road.
const OFF_ROAD_COST: f64 = 0.9 * SAMPLE_STEP_M;
/// The cost of joining or leaving the roads.
const SWITCH_COST: f64 = 2.0 * SAMPLE_STEP_M;

/// Where the walker is at one sample. `None` is off the roads.
type Location = Option<NodeIndex>;

/// The cheapest way to be at `location`.
#[derive(Clone, Copy)]
struct State {
    location: Location,
    previous_location: Location,
    cost: f64,
}

impl State {
    fn relax_cost(&mut self, previous_location: Location, cost: f64) {
        if cost < self.cost {
            (self.previous_location, self.cost) = (previous_location, cost);
        }
    }
}

/// The states of one sample.
struct Layer {
    sample: DVec3,
    off_road: State,
    on_road: Vec<State>,
}

impl Layer {
    fn find_cheapest_state(&self) -> &State {
        let states = self.on_road.iter();
        states.fold(&self.off_road, |best, state| {
            if state.cost < best.cost { state } else { best }
        })
    }

    fn get_state(&self, location: Location) -> &State {
        let state = self.on_road.iter().find(|state| state.location == location);
        state.unwrap_or(&self.off_road)
    }
}

/// Returns the steps that `track` follows, in the order walked.
pub(super) fn find_route(
    graph: &StepGraph,
    track: &Track,
    nodes_by_sample: &[Vec<NodeIndex>],
) -> Vec<EdgeIndex> {
    let mut decoder = Decoder {
        graph,
        search_trees: graph.node_indices().map(|_| OnceCell::new()).collect(),
        previous_costs: vec![f64::INFINITY; graph.node_count()],
    };
    let mut nodes_by_sample = nodes_by_sample.iter();
    let mut route = Vec::new();
    for samples in &track.runs {
        let mut layers = Vec::new();
        for (&sample, nodes) in samples.iter().zip(&mut nodes_by_sample) {
            layers.push(decoder.create_layer(sample, nodes, layers.last()));
        }
        for locations in trace_locations(&layers).into_iter().tuple_windows() {
            if let (Some(from), Some(to)) = locations {
                route.extend(decoder.get_search_tree(to).trace_steps(from));
            }
        }
    }
    route
}

/// Returns the location at each layer, on the cheapest path through all of them.
fn trace_locations(layers: &[Layer]) -> Vec<Location> {
    let mut location = layers
        .last()
        .and_then(|layer| layer.find_cheapest_state().location);
    let mut locations = Vec::new();
    for layer in layers.iter().rev() {
        locations.push(location);
        location = layer.get_state(location).previous_location;
    }
    locations.reverse();
    locations
}

struct Decoder<'a> {
    graph: &'a StepGraph<'a>,
    search_trees: Vec<OnceCell<SearchTree>>,
    /// By node index. Finite only for the previous layer's nodes, while the next one is created.
    previous_costs: Vec<f64>,
}

impl Decoder<'_> {
    fn get_search_tree(&self, node: NodeIndex) -> &SearchTree {
        self.search_trees[node.index()]
            .get_or_init(|| SearchTree::new(self.graph, node, MAX_ADVANCE_M))
    }

    fn create_layer(
        &mut self,
        sample: DVec3,
        nodes: &[NodeIndex],
        previous: Option<&Layer>,
    ) -> Layer {
        let create_state = |location| State {
            location,
            previous_location: None,
            cost: 0.0,
        };
        let mut layer = Layer {
            sample,
            off_road: create_state(None),
            on_road: nodes.iter().map(|&node| create_state(Some(node))).collect(),
        };
        if let Some(previous) = previous {
            self.link_layers(previous, &mut layer, nodes);
        }
        layer.off_road.cost += OFF_ROAD_COST;
        for (state, &node) in layer.on_road.iter_mut().zip(nodes) {
            let distance_m2 = self.graph[node].distance_squared(sample);
            state.cost += distance_m2 * (MAX_DISTANCE_COST / MAX_ROAD_DISTANCE_M.powi(2));
        }
        layer
    }

    /// Gives each state of `layer` its cheapest predecessor. A move along the roads costs the
    /// difference between its vector and that of the track.
    fn link_layers(&mut self, previous: &Layer, layer: &mut Layer, nodes: &[NodeIndex]) {
        let cheapest = previous.find_cheapest_state();
        layer.off_road.cost = previous.off_road.cost;
        layer
            .off_road
            .relax_cost(cheapest.location, cheapest.cost + SWITCH_COST);

        self.set_previous_costs(previous, |state| state.cost);
        let track_move = layer.sample - previous.sample;
        for (state, &node) in layer.on_road.iter_mut().zip(nodes) {
            let expected_origin = self.graph[node] - track_move;
            state.cost = previous.off_road.cost + SWITCH_COST;
            for origin in self.get_search_tree(node).nodes() {
                let cost = self.previous_costs[origin.index()];
                if cost < state.cost {
                    state.relax_cost(
                        Some(origin),
                        cost + self.graph[origin].distance(expected_origin),
                    );
                }
            }
        }
        self.set_previous_costs(previous, |_| f64::INFINITY);
    }

    fn set_previous_costs(&mut self, layer: &Layer, get_cost: impl Fn(&State) -> f64) {
        for state in &layer.on_road {
            if let Some(node) = state.location {
                self.previous_costs[node.index()] = get_cost(state);
            }
        }
    }
}
