//! Carries ids from one import to the next by geometry, since OpenStreetMap ids change whenever
//! a mapper splits, joins or redraws a way.

use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap, HashSet};

use geo_types::LineString;
use itertools::Itertools;

use crate::geometry::{Curve, PointIndex, index_points};
use crate::graph::MAX_SECTION_LENGTH_M;
use crate::network::{Network, Section};

/// The furthest that a road can move between two imports and keep its identity.
const MAX_DISPLACEMENT_M: f64 = 15.0;
/// Among sections whose distances agree to this resolution, the most recently imported one wins.
const DISTANCE_RESOLUTION_M: f64 = 3.0;
const MIN_HEADING_COSINE: f64 = 0.7;
/// When a street is split or joined, its id tends to stay with its name.
const SAME_NAME_WEIGHT: f64 = 10.0;

/// Every street and section of earlier imports, including those that a later import lacked.
#[derive(Default)]
pub struct PreviousNetwork {
    pub street_names: HashMap<i32, String>,
    pub sections: Vec<PreviousSection>,
}

pub struct PreviousSection {
    pub id: i32,
    pub street_id: i32,
    pub line: LineString,
    /// The first import that lacked the section.
    pub retired_by_import_id: Option<i32>,
}

/// The previous street or section that a new one lies on.
#[derive(Clone, Copy)]
struct Predecessor {
    id: i32,
    /// Among the successors of one predecessor, the highest score inherits its id.
    score: f64,
}

/// Renumbers `network`. A street or section takes the id of the previous one that it lies on.
/// Where several lie on the same one, the others get unused ids and name it as `predecessor_id`.
pub fn inherit_ids(network: &mut Network, previous: &PreviousNetwork) {
    let lines = previous.sections.iter().map(|section| &section.line);
    let index = index_points(lines.map(|line| Curve::from(line).midpoint()));
    let (previous_street_ids, section_predecessors): (Vec<_>, Vec<_>) = (network.sections.iter())
        .map(|section| find_section_predecessor(section, &previous.sections, &index).unzip())
        .unzip();
    let street_predecessors = find_street_predecessors(network, previous, &previous_street_ids);

    let street_ids = assign_ids(&street_predecessors, previous.street_names.keys().copied());
    let mut new_street_ids = HashMap::new();
    for (street, (id, predecessor_id)) in network.streets.iter_mut().zip(street_ids) {
        new_street_ids.insert(street.id, id);
        (street.id, street.predecessor_id) = (id, predecessor_id);
    }
    let used_section_ids = previous.sections.iter().map(|section| section.id);
    let section_ids = assign_ids(&section_predecessors, used_section_ids);
    for (section, ids) in network.sections.iter_mut().zip(section_ids) {
        (section.id, section.predecessor_id) = ids;
        section.street_id = new_street_ids[&section.street_id];
    }
}

/// Returns the previous section that passes the midpoint of `section`, after its street id.
fn find_section_predecessor(
    section: &Section,
    previous_sections: &[PreviousSection],
    midpoint_index: &PointIndex,
) -> Option<(i32, Predecessor)> {
    let curve = Curve::from(&section.line);
    let midpoint = curve.midpoint();
    let heading = curve.calculate_heading(curve.length_m() / 2.0, MAX_DISPLACEMENT_M);
    let search_radius_m = MAX_SECTION_LENGTH_M / 2.0 + MAX_DISPLACEMENT_M;
    midpoint_index
        .locate_within_distance(midpoint.into(), search_radius_m.powi(2))
        .filter_map(|item| {
            let other = &previous_sections[item.data];
            let other_curve = Curve::from(&other.line);
            let projection = other_curve.project_point(midpoint);
            let other_heading =
                other_curve.calculate_heading(projection.offset_m, MAX_DISPLACEMENT_M);
            let is_aligned = heading.dot(other_heading).abs() >= MIN_HEADING_COSINE;
            let is_same_road = is_aligned && projection.distance_m <= MAX_DISPLACEMENT_M;
            (is_same_road || other.line == section.line).then_some((other, projection.distance_m))
        })
        .min_by_key(|(other, distance_m)| {
            (
                (distance_m / DISTANCE_RESOLUTION_M) as u32,
                Reverse(other.retired_by_import_id.unwrap_or(i32::MAX)),
                other.line != section.line,
                distance_m.to_bits(),
            )
        })
        .map(|(other, _)| {
            let score = -Curve::from(&other.line).midpoint().distance(midpoint);
            (
                other.street_id,
                Predecessor {
                    id: other.id,
                    score,
                },
            )
        })
}

/// Returns, for each street, the previous street with which it shares the most length.
fn find_street_predecessors(
    network: &Network,
    previous: &PreviousNetwork,
    previous_street_ids: &[Option<i32>],
) -> Vec<Option<Predecessor>> {
    let mut shared_lengths_m = BTreeMap::<(i32, i32), f64>::new();
    for (section, previous_id) in network.sections.iter().zip(previous_street_ids) {
        if let Some(previous_id) = *previous_id {
            let key = (section.street_id, previous_id);
            *shared_lengths_m.entry(key).or_default() += section.calculate_length_m();
        }
    }
    let predecessors = network.streets.iter().map(|street| {
        shared_lengths_m
            .range((street.id, i32::MIN)..=(street.id, i32::MAX))
            .map(|(&(_, id), &length_m)| {
                let has_same_name = previous.street_names.get(&id) == Some(&street.name.short);
                let weight = if has_same_name { SAME_NAME_WEIGHT } else { 1.0 };
                let score = length_m * weight;
                Predecessor { id, score }
            })
            .max_by(|first, second| first.score.total_cmp(&second.score))
    });
    predecessors.collect()
}

/// Returns the `id` and `predecessor_id` of each item.
fn assign_ids(
    predecessors: &[Option<Predecessor>],
    used_ids: impl Iterator<Item = i32>,
) -> Vec<(i32, Option<i32>)> {
    let inheriting_indices: HashSet<usize> = (0..)
        .zip(predecessors)
        .filter_map(|(index, predecessor)| {
            predecessor.map(|Predecessor { id, score }| (id, (score, index)))
        })
        .into_grouping_map()
        .max_by(|_, first, second| first.0.total_cmp(&second.0))
        .into_values()
        .map(|(_, index)| index)
        .collect();
    let mut last_id = used_ids.max().unwrap_or(0);
    let ids = (0..).zip(predecessors).map(|(index, predecessor)| {
        match predecessor.map(|predecessor| predecessor.id) {
            Some(id) if inheriting_indices.contains(&index) => (id, None),
            predecessor_id => {
                last_id += 1;
                (last_id, predecessor_id)
            }
        }
    });
    ids.collect()
}
