//! Privacy zones: their creation, their recurrence, and which of them trim a track.

use std::collections::{BTreeMap, HashMap};
use std::f64::consts::TAU;

use geo::{BoundingRect, Coord, LineString, Rect};
use uuid::Uuid;

use super::dwells::DWELL_RADIUS_M;
use super::track::Track;
use crate::domain::community::plane::{sample_line, translate_point};
use crate::domain::community::point_index::PointIndex;
use crate::domain::community::viewport::BoundingBox;

const MAX_CENTER_OFFSET_M: f64 = 50.0;
/// Absorbs the error of planar geometry, and of rounding to the polyline precision.
const ROUNDING_MARGIN_M: f64 = 0.5;
pub(super) const ZONE_RADIUS_M: f64 = 250.0 + ROUNDING_MARGIN_M;
/// Endpoints within this distance of a center make its zone recurring, and routes can call there.
pub(super) const INNER_RADIUS_M: f64 = 100.0;
/// An endpoint within one zone's inner radius belongs to a zone within this distance of that one.
const NEIGHBOR_RADIUS_M: f64 = INNER_RADIUS_M + MAX_CENTER_OFFSET_M;
/// Reaches from a track to a dwell's center, and on to a zone at which that dwell is a call.
const TRACK_SEARCH_MARGIN_M: f64 = DWELL_RADIUS_M + INNER_RADIUS_M;
/// Reaches from an endpoint to a zone that it can make recurring, and on to that zone's neighbors.
const ENDPOINT_SEARCH_MARGIN_M: f64 = INNER_RADIUS_M + NEIGHBOR_RADIUS_M;
const SAMPLES_PER_SEARCH_AREA: usize = 64;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct PrivacyZone {
    /// Ascends in the order of creation.
    pub id: i64,
    pub center: Coord,
    pub is_recurring: bool,
}

/// Some of one account's zones.
#[derive(Clone)]
pub struct ZoneSet(PointIndex<PrivacyZone>);

impl FromIterator<PrivacyZone> for ZoneSet {
    fn from_iter<I: IntoIterator<Item = PrivacyZone>>(zones: I) -> Self {
        let mut zones_by_id = BTreeMap::new();
        zones_by_id.extend(zones.into_iter().map(|zone| (zone.id, zone)));
        Self(
            zones_by_id
                .into_values()
                .map(|zone| (zone.center, zone))
                .collect(),
        )
    }
}

impl Default for ZoneSet {
    fn default() -> Self {
        Self::from_iter([])
    }
}

impl ZoneSet {
    /// Returns areas that contain every zone that the other methods need for `track`.
    pub fn list_search_areas(track: &Track) -> Vec<BoundingBox> {
        let create_area = |bounds: Rect, margin_m| BoundingBox::from(bounds).add_margin(margin_m);
        let mut areas: Vec<_> = track
            .endpoints
            .iter()
            .map(|endpoint| create_area(endpoint.bounding_rect(), ENDPOINT_SEARCH_MARGIN_M))
            .collect();
        for line in track.get_recorded_lines() {
            for samples in sample_line(line).chunks(SAMPLES_PER_SEARCH_AREA) {
                let bounds = LineString::new(samples.to_vec()).bounding_rect();
                areas.extend(bounds.map(|bounds| create_area(bounds, TRACK_SEARCH_MARGIN_M)));
            }
        }
        areas
    }

    pub fn iter(&self) -> impl Iterator<Item = PrivacyZone> {
        self.0.iter().copied()
    }

    pub fn list_ids(&self) -> Vec<i64> {
        self.iter().map(|zone| zone.id).collect()
    }

    pub fn is_empty(&self) -> bool {
        self.iter().next().is_none()
    }

    /// Selects the oldest zone within 50 m, so that a route is always trimmed the same way.
    pub fn find_endpoint_zone(&self, endpoint: Coord) -> Option<PrivacyZone> {
        self.find_within(endpoint, MAX_CENTER_OFFSET_M)
            .min_by_key(|zone| zone.id)
    }

    /// Returns the centers of the zones to create, so that each of `endpoints` has a zone.
    pub fn choose_missing_centers(&self, endpoints: impl IntoIterator<Item = Coord>) -> Vec<Coord> {
        let mut centers = PointIndex::from_iter([]);
        for endpoint in endpoints {
            if self.find_endpoint_zone(endpoint).is_none()
                && centers.find_within(endpoint, MAX_CENTER_OFFSET_M).count() == 0
            {
                let center = choose_random_center(endpoint);
                centers.insert(center, center);
            }
        }
        centers.iter().copied().collect()
    }

    /// Returns the zones that trim `track`, or `None` if one of its endpoints has no zone.
    pub fn select_for_track(&self, track: &Track) -> Option<Self> {
        let mut zones = self.find_called_zones(track);
        for &endpoint in &track.endpoints {
            zones.push(self.find_endpoint_zone(endpoint)?);
        }
        Some(Self::from_iter(zones))
    }

    /// Returns the zones that adding `endpoints` to the account could make recurring.
    pub fn find_recurrence_candidates(&self, endpoints: impl IntoIterator<Item = Coord>) -> Self {
        endpoints
            .into_iter()
            .flat_map(|endpoint| self.find_within(endpoint, INNER_RADIUS_M))
            .filter(|zone| !zone.is_recurring)
            .collect()
    }

    /// Returns the zones whose endpoints can count towards the recurrence of `candidates`.
    pub fn find_neighbors(&self, candidates: &Self) -> Self {
        candidates
            .iter()
            .flat_map(|zone| self.find_within(zone.center, NEIGHBOR_RADIUS_M))
            .collect()
    }

    pub(super) fn find_within(
        &self,
        center: Coord,
        radius_m: f64,
    ) -> impl Iterator<Item = PrivacyZone> {
        self.0.find_within(center, radius_m).copied()
    }
}

/// Finds the zones that have endpoints of two walks within 100 m of their center.
pub struct RecurrenceDetector {
    candidates: ZoneSet,
    first_walk_ids: HashMap<i64, Uuid>,
    recurring_zones: HashMap<i64, PrivacyZone>,
}

impl RecurrenceDetector {
    pub fn new(candidates: ZoneSet) -> Self {
        Self {
            candidates,
            first_walk_ids: HashMap::new(),
            recurring_zones: HashMap::new(),
        }
    }

    pub fn add_endpoint(&mut self, walk_id: Uuid, endpoint: Coord) {
        for mut zone in self.candidates.find_within(endpoint, INNER_RADIUS_M) {
            if *self.first_walk_ids.entry(zone.id).or_insert(walk_id) != walk_id {
                zone.is_recurring = true;
                self.recurring_zones.insert(zone.id, zone);
            }
        }
    }

    pub fn into_recurring_zones(self) -> ZoneSet {
        self.recurring_zones.into_values().collect()
    }
}

/// The result is uniformly distributed within 50 m of `endpoint`.
fn choose_random_center(endpoint: Coord) -> Coord {
    let distance_m = (MAX_CENTER_OFFSET_M - ROUNDING_MARGIN_M) * rand::random::<f64>().sqrt();
    let (east, north) = (TAU * rand::random::<f64>()).sin_cos();
    translate_point(endpoint, distance_m * east, distance_m * north)
}
