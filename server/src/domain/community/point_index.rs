//! A spatial index of points. It is three-dimensional, so the antimeridian is no special case.

use geo::Coord;
use rstar::RTree;
use rstar::primitives::GeomWithData;

use crate::domain::geometry::EARTH_RADIUS_M;

#[derive(Clone)]
pub struct PointIndex<T>(RTree<GeomWithData<[f64; 3], T>>);

impl<T> PointIndex<T> {
    pub fn insert(&mut self, position: Coord, value: T) {
        self.0
            .insert(GeomWithData::new(convert_to_cartesian(position), value));
    }

    pub fn iter(&self) -> impl Iterator<Item = &T> {
        self.0.iter().map(|entry| &entry.data)
    }

    /// Returns the values within `radius_m` of `center`, in no particular order.
    pub fn find_within(&self, center: Coord, radius_m: f64) -> impl Iterator<Item = &T> {
        self.0
            .locate_within_distance(convert_to_cartesian(center), radius_m.powi(2))
            .map(|entry| &entry.data)
    }
}

impl<T> FromIterator<(Coord, T)> for PointIndex<T> {
    fn from_iter<I: IntoIterator<Item = (Coord, T)>>(items: I) -> Self {
        let entries = items
            .into_iter()
            .map(|(position, value)| GeomWithData::new(convert_to_cartesian(position), value));
        Self(RTree::bulk_load(entries.collect()))
    }
}

fn convert_to_cartesian(position: Coord) -> [f64; 3] {
    let (sin_lat, cos_lat) = position.y.to_radians().sin_cos();
    let (sin_lng, cos_lng) = position.x.to_radians().sin_cos();
    [cos_lat * cos_lng, cos_lat * sin_lng, sin_lat].map(|value| value * EARTH_RADIUS_M)
}
