//! Decides which sections a track completes.

mod step_graph;
mod track;
mod viterbi;

use std::collections::{HashMap, HashSet};

use itertools::Itertools;
use petgraph::graph::EdgeIndex;

use self::step_graph::{MAX_STEP_LENGTH_M, SearchTree, Step, StepGraph, build_step_graph};
pub use self::track::Track;
use self::viterbi::find_route;
use crate::geometry::index_points;
use crate::graph::get_edge_nodes;
use crate::network::Section;

/// A shorter excursion into a street is GPS error, or the walker crossing the road beside it.
const MIN_STREET_LENGTH_M: f64 = 15.0;
/// A few doors, plus what sampling cuts off a turn.
const MAX_DEAD_END_DISTANCE_M: f64 = 35.0;
/// The route covers the parts of the same street within this distance, such as a turning head.
const COVERAGE_RADIUS_M: f64 = 15.0;
const MAX_CARRIAGEWAY_SEPARATION_M: f64 = 30.0;
const MIN_PARALLEL_COSINE: f64 = 0.7;
const MIN_COVERED_FRACTION: f64 = 0.8;

/// Returns the sections that `track` completes, in the order walked. `sections` must include all
/// those in [`Track::find_cells`]. Further ones do not change the result.
pub fn match_sections<'a>(track: &Track, sections: &'a [Section]) -> Vec<&'a Section> {
    let graph = build_step_graph(track, sections);
    let mut route = find_route(&graph, track).into_iter().unique().collect_vec();
    let street_ids = find_followed_streets(&graph, &route);
    route = extend_to_dead_ends(&graph, &route);
    route.retain(|&step| street_ids.contains(&graph[step].section.street_id));
    find_covered_sections(&graph, &route)
}

/// A street of less than twice `MIN_STREET_LENGTH_M` needs half of its length.
fn find_followed_streets(graph: &StepGraph, route: &[EdgeIndex]) -> HashSet<i32> {
    let street_lengths_m = sum_lengths_by_street(graph.edge_weights());
    sum_lengths_by_street(route.iter().map(|&step| &graph[step]))
        .into_iter()
        .filter(|(id, length_m)| *length_m >= MIN_STREET_LENGTH_M.min(street_lengths_m[id] / 2.0))
        .map(|(id, _)| id)
        .collect()
}

fn sum_lengths_by_street<'a>(steps: impl Iterator<Item = &'a Step<'a>>) -> HashMap<i32, f64> {
    let lengths_m = steps.map(|step| (step.section.street_id, step.length_m));
    lengths_m.into_grouping_map().sum()
}

/// Where `route` turns back or ends shortly before a dead end, inserts the remaining steps.
fn extend_to_dead_ends(graph: &StepGraph, route: &[EdgeIndex]) -> Vec<EdgeIndex> {
    let route_nodes = route.iter().flat_map(|&step| get_edge_nodes(graph, step));
    let route_degrees = route_nodes.counts();
    let mut extended_route = Vec::new();
    for &step in route {
        extended_route.push(step);
        for node in get_edge_nodes(graph, step) {
            if route_degrees[&node] == 1 {
                let tree = SearchTree::new(graph, node, MAX_DEAD_END_DISTANCE_M);
                let dead_ends = tree.nodes().filter(|&node| graph.edges(node).count() == 1);
                extended_route.extend(dead_ends.flat_map(|node| tree.trace_steps(node)));
            }
        }
    }
    extended_route
}

fn find_covered_sections<'a>(graph: &StepGraph<'a>, route: &[EdgeIndex]) -> Vec<&'a Section> {
    let route_index = index_points(route.iter().map(|&step| graph[step].midpoint));
    let find_first_covering_index = |step: &Step| {
        route_index
            .locate_within_distance(step.midpoint.into(), MAX_CARRIAGEWAY_SEPARATION_M.powi(2))
            .map(|item| item.data)
            .filter(|&index| covers_step(&graph[route[index]], step))
            .min()
    };
    let mut covered_sections = Vec::new();
    for steps in graph
        .raw_edges()
        .chunk_by(|first, second| first.weight.section.id == second.weight.section.id)
    {
        let route_indices = steps
            .iter()
            .filter_map(|step| find_first_covering_index(&step.weight))
            .sorted_unstable()
            .collect_vec();
        if route_indices.len() as f64 >= MIN_COVERED_FRACTION * steps.len() as f64 {
            let median_index = route_indices[route_indices.len() / 2];
            covered_sections.push((median_index, steps[0].weight.section));
        }
    }
    covered_sections.sort_by_key(|&(route_index, _)| route_index);
    covered_sections
        .into_iter()
        .map(|(_, section)| section)
        .collect()
}

fn covers_step(walked: &Step, other: &Step) -> bool {
    let offset = other.midpoint - walked.midpoint;
    let is_opposite_carriageway = walked.section.is_carriageway
        && other.section.is_carriageway
        && walked.heading.dot(other.heading).abs() >= MIN_PARALLEL_COSINE
        && walked.heading.dot(offset).abs() <= MAX_STEP_LENGTH_M;
    walked.section.street_id == other.section.street_id
        && (offset.length() <= COVERAGE_RADIUS_M || is_opposite_carriageway)
}
