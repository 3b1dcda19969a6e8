//! The polygon around a group's area.

use std::ops::RangeInclusive;

use geo::{BoundingRect, Polygon, Rect};

use super::MAX_EXTENT_M;
use crate::domain::community::plane::METERS_PER_DEGREE;
use crate::domain::geometry::decode_polyline;
use crate::domain::validation::InvalidValue;

const FIELD: &str = "boundary_polyline";
const CORNER_COUNT: RangeInclusive<usize> = 3..=100;

pub struct Boundary {
    pub polygon: Polygon,
    pub bounds: Rect,
}

impl Boundary {
    pub fn parse(polyline: &str) -> Result<Self, InvalidValue> {
        let line = decode_polyline(polyline)
            .map_err(|error| InvalidValue::new(FIELD, format!("is invalid: {error}")))?;
        let corner_count = line.0.len() - usize::from(line.is_closed());
        match line.bounding_rect() {
            Some(bounds) if CORNER_COUNT.contains(&corner_count) => Ok(Self {
                polygon: Polygon::new(line, Vec::new()),
                bounds,
            }),
            _ => {
                let (min, max) = CORNER_COUNT.into_inner();
                let requirement =
                    format!("must have between {min} and {max} corners, got {corner_count}");
                Err(InvalidValue::new(FIELD, requirement))
            }
        }
    }

    pub fn exceeds_max_extent(&self) -> bool {
        let width = self.bounds.width() * self.bounds.center().y.to_radians().cos();
        width.max(self.bounds.height()) * METERS_PER_DEGREE > MAX_EXTENT_M
    }
}
