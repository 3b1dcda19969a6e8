//! Which of an area's sections and streets a group has completed.

use std::collections::HashSet;
use std::sync::Arc;

use super::area::{Area, AreaSection, AreaStreet};
use crate::schemas::groups::Bitset;

const MIN_COMPLETED_PERCENT: i32 = 90;
/// A street that is begun is completed once less than this remains.
const NEGLIGIBLE_LENGTH_M: i32 = 30;

/// What a group has stored for its dates. The ids need not be in its area.
pub struct GroupRecords {
    pub completed_section_ids: HashSet<i32>,
    /// The earliest import against which one of the group's walks was matched.
    pub oldest_import_id: Option<i32>,
    pub marked_street_ids: HashSet<i32>,
    pub excluded_street_ids: HashSet<i32>,
}

impl GroupRecords {
    /// Until every walk is matched again, a new section follows the one that it was split from.
    fn completes_section(&self, section: &AreaSection) -> bool {
        let awaits_matching = self
            .oldest_import_id
            .is_some_and(|import_id| import_id < section.created_by_import_id);
        let inherited_id = section.predecessor_id.filter(|_| awaits_matching);
        self.completed_section_ids.contains(&section.id)
            || inherited_id.is_some_and(|id| self.completed_section_ids.contains(&id))
    }
}

pub struct StreetProgress {
    pub details: Arc<AreaStreet>,
    pub is_excluded: bool,
    pub is_marked: bool,
    pub completed_length_m: i32,
    completed_sections: Vec<bool>,
}

impl StreetProgress {
    fn new(street: &Arc<AreaStreet>, records: &GroupRecords) -> Self {
        let is_excluded = records.excluded_street_ids.contains(&street.id);
        let is_marked = !is_excluded && records.marked_street_ids.contains(&street.id);
        let is_completed = |section| !is_excluded && records.completes_section(section);
        let mut progress = Self {
            details: street.clone(),
            is_excluded,
            is_marked,
            completed_length_m: 0,
            completed_sections: street.sections.iter().map(is_completed).collect(),
        };
        let lengths_m = progress
            .list_completed_sections()
            .map(|section| section.length_m);
        progress.completed_length_m = lengths_m.sum();
        if is_marked || completes_street(progress.completed_length_m, street.length_m) {
            progress.completed_length_m = street.length_m;
            progress.completed_sections.fill(true);
        }
        progress
    }

    pub fn is_completed(&self) -> bool {
        self.completed_length_m == self.details.length_m
    }

    pub fn is_pending(&self) -> bool {
        !self.is_excluded && !self.is_completed()
    }

    pub fn list_completed_sections(&self) -> impl Iterator<Item = &AreaSection> {
        let sections = self.details.sections.iter().zip(&self.completed_sections);
        sections.filter_map(|(section, &is_completed)| is_completed.then_some(section))
    }

    pub fn list_pending_sections(&self) -> impl Iterator<Item = &AreaSection> {
        let sections = self.details.sections.iter().zip(&self.completed_sections);
        sections.filter_map(|(section, &is_completed)| (!is_completed).then_some(section))
    }
}

fn completes_street(completed_length_m: i32, length_m: i32) -> bool {
    completed_length_m * 100 >= length_m * MIN_COMPLETED_PERCENT
        || (completed_length_m > 0 && length_m - completed_length_m < NEGLIGIBLE_LENGTH_M)
}

/// Leaves out the excluded streets.
#[derive(Default)]
pub struct Totals {
    pub street_count: i32,
    pub completed_street_count: i32,
    pub length_m: i32,
    pub completed_length_m: i32,
}

pub struct Progress {
    pub area: Arc<Area>,
    streets: Vec<StreetProgress>,
}

impl Progress {
    pub fn new(area: Arc<Area>, records: &GroupRecords) -> Self {
        let create_progress = |street| StreetProgress::new(street, records);
        let streets = area.streets.iter().map(create_progress).collect();
        Self { area, streets }
    }

    pub fn list_included_streets(&self) -> impl Iterator<Item = &StreetProgress> {
        self.streets.iter().filter(|street| !street.is_excluded)
    }

    pub fn list_pending_streets(&self) -> impl Iterator<Item = &StreetProgress> {
        self.streets.iter().filter(|street| street.is_pending())
    }

    pub fn calculate_totals(&self) -> Totals {
        let mut totals = Totals::default();
        for progress in self.list_included_streets() {
            totals.street_count += 1;
            totals.completed_street_count += i32::from(progress.is_completed());
            totals.length_m += progress.details.length_m;
            totals.completed_length_m += progress.completed_length_m;
        }
        totals
    }

    pub fn encode_completed_sections(&self) -> Bitset {
        let streets = self.streets.iter();
        let bits = streets.flat_map(|street| &street.completed_sections);
        bits.copied().collect()
    }

    pub fn encode_streets(&self, is_set: impl Fn(&StreetProgress) -> bool) -> Bitset {
        self.streets.iter().map(is_set).collect()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ninety_percent_completes_a_street() {
        assert!(completes_street(900, 1_000));
        assert!(!completes_street(899, 1_000));
    }

    #[test]
    fn under_30_m_remaining_completes_a_street() {
        assert!(completes_street(71, 100));
        assert!(!completes_street(70, 100));
    }

    #[test]
    fn a_street_under_30_m_must_be_begun() {
        assert!(!completes_street(0, 20));
    }
}
