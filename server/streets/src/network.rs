//! The result of an import: streets and their sections.

use geo_types::{Coord, LineString};
use itertools::Itertools;
use petgraph::graph::EdgeIndex;

use crate::cells::get_cell;
use crate::extract::{Extract, Place};
use crate::geometry::{Curve, convert_to_coordinate};
use crate::graph::{RoadGraph, build_graph};
use crate::grouping::{Partition, group_edges};
use crate::naming::{StreetName, name_streets};
use crate::tags::RoadClass;

#[derive(Clone, Debug, PartialEq)]
pub struct Network {
    pub streets: Vec<Street>,
    /// Ordered by cell, so that neighbours are stored together.
    pub sections: Vec<Section>,
}

/// The sections that share a name and lie together.
#[derive(Clone, Debug, PartialEq)]
pub struct Street {
    pub id: i32,
    /// The street that this one was split from. Set by [`crate::inherit_ids`].
    pub predecessor_id: Option<i32>,
    pub name: StreetName,
}

/// A piece of road between junctions, at most 100 m long.
#[derive(Clone, Debug, PartialEq)]
pub struct Section {
    pub id: i32,
    /// The section that this one was split from. Set by [`crate::inherit_ids`].
    pub predecessor_id: Option<i32>,
    pub street_id: i32,
    pub line: LineString,
    /// Whether a parallel section of the same street would be its other carriageway.
    pub is_carriageway: bool,
}

impl Section {
    pub fn calculate_length_m(&self) -> f64 {
        Curve::from(&self.line).length_m()
    }

    pub fn calculate_midpoint(&self) -> Coord {
        convert_to_coordinate(Curve::from(&self.line).midpoint())
    }
}

/// Merges `extracts`, which may overlap. `towns` supplement the extracts' places in names.
/// Streets and sections are numbered from 1.
pub fn build_network(extracts: &[Extract], towns: &[Place]) -> Network {
    let ways = extracts.iter().flat_map(|extract| &extract.ways);
    let places = extracts.iter().flat_map(|extract| &extract.places);
    let graph = build_graph(&ways.collect_vec());
    let partition = group_edges(&graph);
    let names = name_streets(&graph, &partition, &places.chain(towns).collect_vec());
    let streets = (1..).zip(names).map(|(id, name)| Street {
        id,
        predecessor_id: None,
        name,
    });
    Network {
        streets: streets.collect(),
        sections: create_sections(graph, &partition),
    }
}

fn create_sections(graph: RoadGraph, streets: &Partition) -> Vec<Section> {
    let edges = graph.into_nodes_edges().1.into_iter();
    let mut sections = Vec::with_capacity(edges.len());
    for (index, edge) in edges.map(|edge| edge.weight).enumerate() {
        let road = edge.road;
        sections.push(Section {
            id: 0,
            predecessor_id: None,
            street_id: streets.get_group_index(EdgeIndex::new(index)) as i32 + 1,
            line: edge.line,
            is_carriageway: road.is_one_way || road.is_roundabout || road.class == RoadClass::Main,
        });
    }
    sections.sort_by_cached_key(|section| get_cell(section.calculate_midpoint()));
    for (id, section) in (1..).zip(&mut sections) {
        section.id = id;
    }
    sections
}
