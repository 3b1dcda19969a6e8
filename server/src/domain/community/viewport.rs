use std::str::FromStr;

use geo::Rect;

use super::plane::{METERS_PER_DEGREE, wrap_longitude};
use crate::domain::validation::InvalidValue;

/// `west` is in [-180, 180]. `east` exceeds 180 when the box crosses the antimeridian.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct BoundingBox {
    pub west: f64,
    pub south: f64,
    pub east: f64,
    pub north: f64,
}

impl BoundingBox {
    pub fn contains(&self, lat: f64, lng: f64) -> bool {
        (self.south..=self.north).contains(&lat)
            && (lng - self.west).rem_euclid(360.0) <= self.east - self.west
    }

    /// Returns a box that contains every point within `margin_m` of this one.
    pub fn add_margin(&self, margin_m: f64) -> Self {
        let lat_margin = margin_m / METERS_PER_DEGREE;
        let south = (self.south - lat_margin).max(-90.0);
        let north = (self.north + lat_margin).min(90.0);
        let lng_margin = (lat_margin / north.max(-south).to_radians().cos()).min(180.0);
        Rect::new(
            (self.west - lng_margin, south),
            (self.east + lng_margin, north),
        )
        .into()
    }

    /// Returns the box, and if it crosses the antimeridian, also its copy one turn to the west.
    pub fn list_wrapped_copies(self) -> impl Iterator<Item = Self> {
        let copy = Self {
            west: self.west - 360.0,
            east: self.east - 360.0,
            ..self
        };
        [self]
            .into_iter()
            .chain((self.east > 180.0).then_some(copy))
    }

    pub fn get_height_m(&self) -> f64 {
        (self.north - self.south) * METERS_PER_DEGREE
    }
}

impl From<Rect> for BoundingBox {
    fn from(rect: Rect) -> Self {
        let west = wrap_longitude(rect.min().x);
        Self {
            west,
            south: rect.min().y,
            east: west + rect.width(),
            north: rect.max().y,
        }
    }
}

impl FromStr for BoundingBox {
    type Err = InvalidValue;

    /// Parses `west,south,east,north`, where west > east crosses the antimeridian.
    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let values: Result<Vec<f64>, _> =
            text.split(',').map(|value| value.trim().parse()).collect();
        let Ok(&[west, south, east, north]) = values.as_deref() else {
            return Err(InvalidValue::new(
                "bbox",
                "must be four numbers: west,south,east,north",
            ));
        };
        if !(west.abs() <= 180.0 && east.abs() <= 180.0) {
            return Err(InvalidValue::new(
                "bbox",
                "must have longitudes between -180 and 180",
            ));
        }
        if !(-90.0 <= south && south <= north && north <= 90.0) {
            return Err(InvalidValue::new(
                "bbox",
                "must satisfy -90 <= south <= north <= 90",
            ));
        }
        let east = if west > east { east + 360.0 } else { east };
        Ok(Self {
            west,
            south,
            east,
            north,
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn west_greater_than_east_crosses_the_antimeridian() {
        let viewport: BoundingBox = "179, -17, -179, -16".parse().unwrap();

        assert!(viewport.contains(-16.5, 179.5));
        assert!(viewport.contains(-16.5, -179.5));
        assert!(!viewport.contains(-16.5, 0.0));
    }

    #[test]
    fn rejects_malformed_and_out_of_range_boxes() {
        for text in [
            "",
            "1,2,3",
            "1,2,3,4,5",
            "a,2,3,4",
            "NaN,2,3,4",
            "1,4,3,2",
            "1,2,181,4",
            "1,2,3,inf",
        ] {
            assert!(text.parse::<BoundingBox>().is_err(), "{text}");
        }
    }
}
