//! Geometry in Earth-centred Cartesian meters, which needs no projection at any latitude.

use geo_types::{Coord, LineString};
use glam::DVec3;
use itertools::Itertools;
use rstar::RTree;
use rstar::primitives::GeomWithData;

pub(crate) const EARTH_RADIUS_M: f64 = 6_378_137.0;
const MICRODEGREES_PER_DEGREE: f64 = 1e6;

/// A coordinate in whole microdegrees, the precision of a stored polyline. It identifies a node,
/// because OpenStreetMap ids can collide between files.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub(crate) struct Position(i32, i32);

impl From<Coord> for Position {
    fn from(coordinate: Coord) -> Self {
        let Coord { x, y } = coordinate * MICRODEGREES_PER_DEGREE;
        Self(x.round() as i32, y.round() as i32)
    }
}

impl From<Position> for Coord {
    fn from(Position(x, y): Position) -> Self {
        Coord::from((f64::from(x), f64::from(y))) / MICRODEGREES_PER_DEGREE
    }
}

pub fn convert_to_point(coordinate: Coord) -> DVec3 {
    let (lng_sin, lng_cos) = coordinate.x.to_radians().sin_cos();
    let (lat_sin, lat_cos) = coordinate.y.to_radians().sin_cos();
    DVec3::new(lat_cos * lng_cos, lat_cos * lng_sin, lat_sin) * EARTH_RADIUS_M
}

pub fn convert_to_coordinate(point: DVec3) -> Coord {
    Coord {
        x: point.y.atan2(point.x).to_degrees(),
        y: point.z.atan2(point.truncate().length()).to_degrees(),
    }
}

/// An R-tree whose items hold the index of their point.
pub(crate) type PointIndex = RTree<GeomWithData<[f64; 3], usize>>;

pub(crate) fn index_points(points: impl IntoIterator<Item = DVec3>) -> PointIndex {
    let items = (0..)
        .zip(points)
        .map(|(index, point)| GeomWithData::new(point.into(), index));
    RTree::bulk_load(items.collect())
}

/// A line whose points are addressed by their offset in meters from its start.
pub struct Curve {
    points: Vec<DVec3>,
    offsets_m: Vec<f64>,
}

impl Curve {
    /// `points` must not be empty.
    pub fn new(points: Vec<DVec3>) -> Self {
        let mut offsets_m = vec![0.0; points.len()];
        for index in 1..points.len() {
            offsets_m[index] = offsets_m[index - 1] + points[index].distance(points[index - 1]);
        }
        Self { points, offsets_m }
    }

    pub fn length_m(&self) -> f64 {
        self.offsets_m[self.offsets_m.len() - 1]
    }

    pub fn midpoint(&self) -> DVec3 {
        self.interpolate_point(self.length_m() / 2.0)
    }

    /// Clamps `offset_m` to the curve.
    pub fn interpolate_point(&self, offset_m: f64) -> DVec3 {
        let end = self.offsets_m.partition_point(|&other| other <= offset_m);
        if end == 0 || end == self.points.len() {
            return self.points[end.saturating_sub(1)];
        }
        let (start_m, end_m) = (self.offsets_m[end - 1], self.offsets_m[end]);
        self.points[end - 1].lerp(self.points[end], (offset_m - start_m) / (end_m - start_m))
    }

    /// Returns the unit vector of the chord from `radius_m` before `offset_m` to as far after it.
    pub fn calculate_heading(&self, offset_m: f64, radius_m: f64) -> DVec3 {
        (self.interpolate_point(offset_m + radius_m) - self.interpolate_point(offset_m - radius_m))
            .normalize_or_zero()
    }

    /// Returns evenly spaced points at most `max_step_m` apart, including both ends.
    pub fn sample_points(&self, max_step_m: f64) -> Vec<DVec3> {
        let step_count = (self.length_m() / max_step_m).ceil().max(1.0);
        (0..=step_count as usize)
            .map(|index| self.interpolate_point(self.length_m() * index as f64 / step_count))
            .collect()
    }

    /// Returns the offset of the curve's nearest point to `target`, and their distance.
    pub fn project_point(&self, target: DVec3) -> Projection {
        let mut nearest_projection = Projection {
            offset_m: 0.0,
            distance_m: self.points[0].distance(target),
        };
        for ((&start, &end), start_m) in self.points.iter().tuple_windows().zip(&self.offsets_m) {
            let heading = (end - start).normalize_or_zero();
            let along_m = heading.dot(target - start).clamp(0.0, start.distance(end));
            let distance_m = target.distance(start + heading * along_m);
            if distance_m < nearest_projection.distance_m {
                nearest_projection = Projection {
                    offset_m: start_m + along_m,
                    distance_m,
                };
            }
        }
        nearest_projection
    }
}

pub struct Projection {
    pub offset_m: f64,
    pub distance_m: f64,
}

impl From<&LineString> for Curve {
    fn from(line: &LineString) -> Self {
        Self::new(line.coords().copied().map(convert_to_point).collect())
    }
}

/// Cuts the line through `positions` into equal parts of at most `max_length_m`.
pub(crate) fn split_evenly(positions: &[Position], max_length_m: f64) -> Vec<LineString> {
    let curve = Curve::from(&positions.iter().copied().collect());
    let part_count = (curve.length_m() / max_length_m).ceil();
    let mut cut_offsets_m = (1..part_count as usize)
        .map(|index| curve.length_m() * index as f64 / part_count)
        .peekable();
    let mut parts = Vec::new();
    let mut part = Vec::new();
    for (&position, &offset_m) in positions.iter().zip(&curve.offsets_m) {
        while let Some(cut_offset_m) = cut_offsets_m.next_if(|&cut_m| cut_m < offset_m) {
            let cut = convert_to_coordinate(curve.interpolate_point(cut_offset_m)).into();
            part.push(cut);
            parts.push(std::mem::replace(&mut part, vec![cut]));
        }
        part.push(position);
    }
    parts.push(part);
    parts.iter_mut().for_each(Vec::dedup);
    parts.into_iter().map(LineString::from).collect()
}

pub(crate) fn get_endpoints(line: &LineString) -> [Position; 2] {
    [line[0].into(), line[line.0.len() - 1].into()]
}
