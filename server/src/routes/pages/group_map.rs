//! The map on a group's public page.

use askama::Template;

use crate::domain::groups::drawing::Projection;
use crate::domain::groups::progress::StreetProgress;
use crate::services::groups::public_pages::PublicGroup;

/// More numbers than these would cover each other on the printed map.
const MAX_SPARSE_LABEL_COUNT: usize = 99;
const MAX_DENSE_LABEL_COUNT: usize = 40;
/// Above this, lines are thinner, so that neighbouring streets stay apart.
const MAX_SPARSE_SECTION_COUNT: usize = 2_000;

#[derive(Template)]
#[template(path = "pages/group_progress/map.html")]
pub struct GroupMap {
    width: i32,
    height: i32,
    /// The longer side.
    size: i32,
    is_dense: bool,
    surroundings_path: String,
    pending_path: String,
    completed_path: String,
    /// The position of each pending street's number. Empty if there are too many.
    pub labels: Vec<(i32, i32)>,
}

impl GroupMap {
    /// Returns `None` for an area without streets.
    pub fn new(group: &PublicGroup) -> Option<Self> {
        let (progress, projection) = (&group.progress, Projection::new(group.bounds?));
        let surroundings = group
            .surroundings
            .iter()
            .flat_map(|area| area.list_sections());
        let pending_sections = progress
            .list_pending_streets()
            .flat_map(StreetProgress::list_pending_sections);
        let completed_sections = progress
            .list_included_streets()
            .flat_map(StreetProgress::list_completed_sections);
        let mut labels: Vec<_> = progress
            .list_pending_streets()
            .filter_map(|street| projection.locate_label(street))
            .collect();
        let is_dense = progress.area.list_sections().count() > MAX_SPARSE_SECTION_COUNT;
        let max_label_count = if is_dense {
            MAX_DENSE_LABEL_COUNT
        } else {
            MAX_SPARSE_LABEL_COUNT
        };
        if labels.len() > max_label_count {
            labels.clear();
        }
        Some(Self {
            width: projection.width,
            height: projection.height,
            size: projection.width.max(projection.height),
            is_dense,
            surroundings_path: projection.draw_sections(surroundings),
            pending_path: projection.draw_sections(pending_sections),
            completed_path: projection.draw_sections(completed_sections),
            labels,
        })
    }
}
