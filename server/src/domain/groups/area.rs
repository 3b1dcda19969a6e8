//! The streets inside a boundary, as one import has them.

use std::collections::{BTreeMap, HashMap};
use std::sync::Arc;

use anyhow::Context;
use geo::{Coord, LineString};
use sha2::{Digest, Sha256};
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

use crate::domain::community::plane::{encode_points, find_simplified_indices};
use crate::domain::geometry::decode_polyline;
use crate::entities::streets::street_section;
use crate::schemas::groups::{GroupGeometry, StreetGeometry};

/// Less than half of the width of a road.
const SIMPLIFICATION_TOLERANCE_M: f64 = 1.5;
const VERSION_BYTE_COUNT: usize = 8;

pub struct Area {
    /// In the order of `geometry.streets`.
    pub streets: Vec<Arc<AreaStreet>>,
    pub geometry: GroupGeometry,
}

pub struct AreaStreet {
    pub id: i32,
    pub name: String,
    pub length_m: i32,
    pub sections: Vec<AreaSection>,
}

pub struct AreaSection {
    pub id: i32,
    pub predecessor_id: Option<i32>,
    pub created_by_import_id: i32,
    pub length_m: i32,
    pub line: LineString,
}

impl Area {
    pub fn new(
        mut rows: Vec<street_section::Model>,
        mut street_names: HashMap<i32, String>,
    ) -> anyhow::Result<Self> {
        rows.sort_by_key(|row| row.id);
        let mut sections_by_street = BTreeMap::<i32, Vec<AreaSection>>::new();
        for row in rows {
            let sections = sections_by_street.entry(row.street_id).or_default();
            sections.push(AreaSection {
                id: row.id,
                predecessor_id: row.predecessor_id,
                created_by_import_id: row.created_by_import_id,
                length_m: round_length_m(&row),
                line: decode_polyline(&row.polyline)?,
            });
        }
        let mut streets = Vec::new();
        for (id, sections) in sections_by_street {
            streets.push(Arc::new(AreaStreet {
                id,
                name: street_names.remove(&id).context("a street has no name")?,
                length_m: sections.iter().map(|section| section.length_m).sum(),
                sections,
            }));
        }
        streets.sort_by_cached_key(|street| create_sort_key(&street.name));
        let geometry = encode_geometry(&streets)?;
        Ok(Self { streets, geometry })
    }

    pub fn list_sections(&self) -> impl Iterator<Item = &AreaSection> {
        self.streets.iter().flat_map(|street| &street.sections)
    }
}

/// Lengths are whole meters, so that the app's sums equal the server's.
pub fn round_length_m(section: &street_section::Model) -> i32 {
    (section.length_m.round() as i32).max(1)
}

/// Ignores case and accents.
pub fn create_sort_key(name: &str) -> String {
    let letters = name.nfd().filter(|&letter| !is_combining_mark(letter));
    letters.flat_map(char::to_lowercase).collect()
}

/// The version is a hash, so an import that leaves the area as it was causes no download.
fn encode_geometry(streets: &[Arc<AreaStreet>]) -> serde_json::Result<GroupGeometry> {
    let streets: Vec<_> = streets.iter().map(|street| encode_street(street)).collect();
    let hash = Sha256::digest(serde_json::to_vec(&streets)?);
    let version = hex::encode(&hash[..VERSION_BYTE_COUNT]);
    Ok(GroupGeometry { version, streets })
}

fn encode_street(street: &AreaStreet) -> StreetGeometry {
    let sections = &street.sections;
    let lines: Vec<_> = sections.iter().map(simplify_section).collect();
    StreetGeometry {
        street_id: street.id,
        name: street.name.clone(),
        point_counts: lines.iter().map(|points| points.len() as i32).collect(),
        polyline: encode_points(lines.concat()),
        lengths_m: sections.iter().map(|section| section.length_m).collect(),
    }
}

fn simplify_section(section: &AreaSection) -> Vec<Coord> {
    let indices = find_simplified_indices(&section.line.0, SIMPLIFICATION_TOLERANCE_M);
    indices.iter().map(|&index| section.line[index]).collect()
}
