//! A group's map as SVG path data. Units are meters, from the north-west corner.

use std::fmt::Write;

use geo::{BoundingRect, Coord, LineString, Rect};

use super::area::{Area, AreaSection};
use super::progress::StreetProgress;
use crate::domain::community::plane::calculate_offset_m;

pub struct Projection {
    origin: Coord,
    pub width: i32,
    pub height: i32,
}

impl Projection {
    pub fn new(bounds: Rect) -> Self {
        let origin = Coord::from((bounds.min().x, bounds.max().y));
        let size = calculate_offset_m(origin, (bounds.max().x, bounds.min().y).into());
        Self {
            origin,
            width: (size.x as i32).max(1),
            height: (-size.y as i32).max(1),
        }
    }

    pub fn draw_sections<'a>(&self, sections: impl Iterator<Item = &'a AreaSection>) -> String {
        let mut path = String::new();
        let mut previous = (0, 0);
        for section in sections {
            for (index, &coordinate) in section.line.coords().enumerate() {
                let (x, y) = self.project_point(coordinate);
                let command = if index == 0 { 'm' } else { ' ' };
                write!(path, "{command}{} {}", x - previous.0, y - previous.1)
                    .expect("writing to a String cannot fail");
                previous = (x, y);
            }
        }
        path
    }

    /// Returns the middle of the street's longest pending section.
    pub fn locate_label(&self, street: &StreetProgress) -> Option<(i32, i32)> {
        let sections = street.list_pending_sections();
        let points = &sections.max_by_key(|section| section.length_m)?.line.0;
        let middle = (points[(points.len() - 1) / 2] + points[points.len() / 2]) / 2.0;
        Some(self.project_point(middle))
    }

    fn project_point(&self, coordinate: Coord) -> (i32, i32) {
        let offset_m = calculate_offset_m(self.origin, coordinate);
        (offset_m.x.round() as i32, -offset_m.y.round() as i32)
    }
}

pub fn calculate_bounds(area: &Area) -> Option<Rect> {
    let points = area.list_sections().flat_map(|section| &section.line.0);
    LineString::from_iter(points.copied()).bounding_rect()
}
