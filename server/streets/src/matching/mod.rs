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
    let (graph, nodes_by_sample) = build_step_graph(track, sections);
    let mut route = find_route(&graph, track, &nodes_by_sample)
        .into_iter()
        .unique()
        .collect_vec();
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
    let route_by_street = (0..)
        .zip(route.iter().map(|&step| &graph[step]))
        .into_group_map_by(|(_, step)| step.section.street_id);
    let mut covered_sections = Vec::new();
    for (_, steps) in &graph.edge_weights().chunk_by(|step| step.section.id) {
        let steps = steps.collect_vec();
        let section = steps[0].section;
        if let Some(street_route) = route_by_street.get(&section.street_id)
            && let Some(route_index) = find_covering_index(&steps, street_route)
        {
            covered_sections.push((route_index, section));
        }
    }
    covered_sections.sort_by_key(|&(route_index, _)| route_index);
    covered_sections
        .into_iter()
        .map(|(_, section)| section)
        .collect()
}

/// If the indexed steps of `route` cover enough of a section, returns the index by which they
/// first cover half of it.
fn find_covering_index(section_steps: &[&Step], route: &[(usize, &Step)]) -> Option<usize> {
    let radius_m = MAX_STEP_LENGTH_M * section_steps.len() as f64 + MAX_CARRIAGEWAY_SEPARATION_M;
    let nearby_route = route
        .iter()
        .filter(|(_, walked)| is_within_distance(walked, section_steps[0], radius_m))
        .collect_vec();
    let indices = section_steps
        .iter()
        .filter_map(|step| {
            nearby_route
                .iter()
                .find(|(_, walked)| covers_step(walked, step))
        })
        .map(|(index, _)| *index)
        .sorted_unstable()
        .collect_vec();
    let is_covered = indices.len() as f64 >= MIN_COVERED_FRACTION * section_steps.len() as f64;
    is_covered.then(|| indices[indices.len() / 2])
}

fn is_within_distance(first: &Step, second: &Step, distance_m: f64) -> bool {
    first.midpoint.distance_squared(second.midpoint) <= distance_m.powi(2)
}

/// Both steps must be of the same street.
fn covers_step(walked: &Step, other: &Step) -> bool {
    let is_opposite_carriageway = is_within_distance(walked, other, MAX_CARRIAGEWAY_SEPARATION_M)
        && walked.section.is_carriageway
        && other.section.is_carriageway
        && walked.heading.dot(other.heading).abs() >= MIN_PARALLEL_COSINE
        && walked.heading.dot(other.midpoint - walked.midpoint).abs() <= MAX_STEP_LENGTH_M;
    is_opposite_carriageway || is_within_distance(walked, other, COVERAGE_RADIUS_M)
}
