//! Names streets, including those that the map leaves unnamed.

use std::collections::HashMap;

use glam::DVec3;
use itertools::Itertools;
use petgraph::graph::EdgeIndex;

use crate::extract::Place;
use crate::graph::{RoadGraph, find_adjacent_edges, sum_length_m};
use crate::grouping::Partition;
use crate::landmarks::{Landmark, LandmarkIndex, choose_landmark};
use crate::tags::{RoadClass, normalize_name};

/// Weighs a named street against a place, as the landmark of an unnamed road.
const STREET_LANDMARK_RADIUS_M: f64 = 400.0;

#[derive(Clone, Debug, PartialEq)]
pub struct StreetName {
    pub short: String,
    /// `short`, with a qualifier if another street of the import has the same one.
    pub unique: String,
}

/// Returns the text of each row of one list: the short name, unless another row has it too.
pub fn choose_list_names(names: Vec<StreetName>) -> Vec<String> {
    let counts = names.iter().counts_by(|name| normalize_name(&name.short));
    names
        .into_iter()
        .map(|name| match counts[&normalize_name(&name.short)] {
            1 => name.short,
            _ => name.unique,
        })
        .collect()
}

/// What a street can be described by.
struct Surroundings<'a> {
    /// The street's own name or number.
    label: Option<&'a str>,
    /// The labels of the streets that it meets, best known first.
    neighbor_labels: Vec<&'a str>,
    center: DVec3,
    place: Option<Landmark<'a>>,
    is_main_road: bool,
}

/// Returns the name of each group of `streets`.
pub(crate) fn name_streets(
    graph: &RoadGraph,
    streets: &Partition,
    places: &[&Place],
) -> Vec<StreetName> {
    let groups = &streets.groups;
    let labels = groups
        .iter()
        .map(|edges| choose_label(graph, edges))
        .collect_vec();
    let place_index = LandmarkIndex::new(places.iter().map(|&place| place.into()));
    let street_index = LandmarkIndex::new(graph.edge_weights().filter_map(|edge| {
        Some(Landmark {
            name: edge.road.label()?,
            point: edge.midpoint,
            radius_m: STREET_LANDMARK_RADIUS_M,
        })
    }));
    let candidates = groups.iter().zip(&labels).map(|(edges, &label)| {
        let center = calculate_center(graph, edges);
        let neighbor_labels = find_adjacent_edges(graph, edges)
            .map(|edge| streets.get_group_index(edge))
            .unique()
            .sorted_by_key(|&index| (graph[groups[index][0]].road.rank(), labels[index]))
            .filter_map(|index| labels[index].filter(|&other| Some(other) != label))
            .unique();
        let surroundings = Surroundings {
            label,
            neighbor_labels: neighbor_labels.collect(),
            center,
            place: place_index.find_nearest(center),
            is_main_road: graph[edges[0]].road.class == RoadClass::Main,
        };
        list_candidates(&surroundings, &street_index)
    });
    choose_unique_names(&candidates.collect_vec())
}

/// Returns the commonest spelling of the street's name or number.
fn choose_label<'a>(graph: &RoadGraph<'a>, edges: &[EdgeIndex]) -> Option<&'a str> {
    let key = normalize_name(graph[edges[0]].road.label()?);
    let labels = edges.iter().filter_map(|&edge| graph[edge].road.label());
    (labels.counts().into_iter())
        .filter(|(label, _)| normalize_name(label) == key)
        .max_by_key(|&(label, count)| (count, label))
        .map(|(label, _)| label)
}

fn calculate_center(graph: &RoadGraph, edges: &[EdgeIndex]) -> DVec3 {
    let weighted_points = edges
        .iter()
        .map(|&edge| graph[edge].midpoint * graph[edge].length_m);
    weighted_points.sum::<DVec3>() / sum_length_m(graph, edges)
}

/// Returns the short name, followed by ever more specific ones.
fn list_candidates(street: &Surroundings, street_index: &LandmarkIndex) -> Vec<String> {
    let (center, place) = (street.center, street.place);
    let (name, junction) = match (street.label, &street.neighbor_labels[..]) {
        (Some(label), [first, ..]) if !street.is_main_road => {
            (label.into(), Some(format!("off {first}")))
        }
        (Some(label), _) => (label.into(), None),
        (None, [first, others @ ..]) => (
            format!("Road off {first}"),
            others.first().map(|second| format!("to {second}")),
        ),
        (None, []) => {
            let landmarks = place.into_iter().chain(street_index.find_nearest(center));
            match choose_landmark(landmarks, center) {
                Some(landmark) if Some(landmark) == place => {
                    let name = format!("Road near {}", landmark.name);
                    let offset = landmark.describe_offset(center);
                    return vec![name.clone(), format!("{name}, {offset}")];
                }
                Some(landmark) => (format!("Road near {}", landmark.name), None),
                None => ("Unnamed road".into(), None),
            }
        }
    };
    let qualifiers = [
        place.map(|place| place.name.into()),
        junction,
        place.map(|place| format!("{} of {}", place.describe_offset(center), place.name)),
    ];
    let qualified_names = qualifiers
        .iter()
        .flatten()
        .map(|text| format!("{name}, {text}"));
    std::iter::once(name.clone())
        .chain(qualified_names)
        .collect()
}

/// Takes each street's first candidate that no other street has, or else numbers its last one.
fn choose_unique_names(candidates: &[Vec<String>]) -> Vec<StreetName> {
    let candidate_counts = candidates
        .iter()
        .flatten()
        .counts_by(|name| normalize_name(name));
    let choices = candidates
        .iter()
        .map(|names| {
            let unique = names
                .iter()
                .find(|name| candidate_counts[&normalize_name(name)] == 1);
            unique.unwrap_or(&names[names.len() - 1])
        })
        .collect_vec();
    let choice_counts = choices.iter().counts_by(|name| normalize_name(name));
    let mut last_numbers = HashMap::<String, u32>::new();
    let names = candidates.iter().zip(choices).map(|(names, choice)| {
        let key = normalize_name(choice);
        let unique = if choice_counts[&key] == 1 {
            choice.clone()
        } else {
            let number = last_numbers.entry(key).or_default();
            *number += 1;
            format!("{choice} ({number})")
        };
        StreetName {
            short: names[0].clone(),
            unique,
        }
    });
    names.collect()
}
