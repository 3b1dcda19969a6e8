//! Describes a position by a named point near it.

use glam::DVec3;

use crate::extract::Place;
use crate::geometry::{PointIndex, convert_to_point, index_points};
use crate::tags::PlaceKind;

const MAX_LANDMARK_DISTANCE_M: f64 = 30_000.0;
const CANDIDATE_COUNT: usize = 8;
const COMPASS_POINTS: [&str; 8] = [
    "north",
    "north-east",
    "east",
    "south-east",
    "south",
    "south-west",
    "west",
    "north-west",
];

#[derive(Clone, Copy, PartialEq)]
pub(crate) struct Landmark<'a> {
    pub name: &'a str,
    pub point: DVec3,
    /// The typical extent of the landmark.
    pub radius_m: f64,
}

impl Landmark<'_> {
    /// Relative to the radius, so that a town is preferred to a slightly nearer townland.
    fn calculate_relative_distance(&self, point: DVec3) -> f64 {
        self.point.distance(point) / self.radius_m
    }

    /// Returns where `point` lies from the landmark, such as "1.2 km north-west".
    pub fn describe_offset(&self, point: DVec3) -> String {
        let offset = point - self.point;
        let east = DVec3::Z.cross(self.point).normalize_or_zero();
        let north = self.point.normalize().cross(east);
        let octant = (offset.dot(east).atan2(offset.dot(north)).to_degrees() / 45.0).round();
        let direction = COMPASS_POINTS[octant.rem_euclid(8.0) as usize];
        match (offset.length() / 100.0).round().max(1.0) {
            hectometers @ ..10.0 => format!("{hectometers}00 m {direction}"),
            hectometers => format!("{} km {direction}", hectometers / 10.0),
        }
    }
}

impl<'a> From<&'a Place> for Landmark<'a> {
    fn from(place: &'a Place) -> Self {
        Self {
            name: &place.name,
            point: convert_to_point(place.coordinate),
            radius_m: match place.kind {
                PlaceKind::City => 3_000.0,
                PlaceKind::Town => 2_000.0,
                PlaceKind::Village => 1_200.0,
                PlaceKind::Locality => 500.0,
            },
        }
    }
}

pub(crate) struct LandmarkIndex<'a> {
    landmarks: Vec<Landmark<'a>>,
    index: PointIndex,
}

impl<'a> LandmarkIndex<'a> {
    pub fn new(landmarks: impl Iterator<Item = Landmark<'a>>) -> Self {
        let landmarks: Vec<_> = landmarks.collect();
        Self {
            index: index_points(landmarks.iter().map(|landmark| landmark.point)),
            landmarks,
        }
    }

    pub fn find_nearest(&self, point: DVec3) -> Option<Landmark<'a>> {
        let candidates = (self.index.nearest_neighbor_iter(point.into()))
            .take(CANDIDATE_COUNT)
            .map(|item| self.landmarks[item.data])
            .filter(|landmark| landmark.point.distance(point) <= MAX_LANDMARK_DISTANCE_M);
        choose_landmark(candidates, point)
    }
}

/// Returns the landmark that best locates `point`.
pub(crate) fn choose_landmark<'a>(
    landmarks: impl Iterator<Item = Landmark<'a>>,
    point: DVec3,
) -> Option<Landmark<'a>> {
    landmarks
        .map(|landmark| (landmark.calculate_relative_distance(point), landmark))
        .min_by(|first, second| first.0.total_cmp(&second.0))
        .map(|(_, landmark)| landmark)
}
