//! The dates between which walks and manual completions count.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;

use super::GroupError;
use crate::domain::validation::{InvalidValue, check_timestamp};
use crate::entities::groups::group;

pub const DEFAULT_TIME_ZONE: Tz = Tz::Europe__Dublin;

/// Both ends are inclusive.
#[derive(Clone, Copy)]
pub struct DateRange {
    pub starts_on: NaiveDate,
    pub ends_on: Option<NaiveDate>,
}

impl DateRange {
    pub fn new(starts_on: NaiveDate, ends_on: Option<NaiveDate>) -> Result<Self, InvalidValue> {
        check_timestamp("starts_on", starts_on)?;
        if let Some(ends_on) = ends_on {
            check_timestamp("ends_on", ends_on)?;
            if ends_on < starts_on {
                let requirement = format!("must not be before {starts_on}, got {ends_on}");
                return Err(InvalidValue::new("ends_on", requirement));
            }
        }
        Ok(Self { starts_on, ends_on })
    }

    pub fn contains(self, date: NaiveDate) -> bool {
        (self.starts_on..=self.get_last_date()).contains(&date)
    }

    /// Fails if an end moves inwards to a past day, which would show one day's walks alone.
    pub fn check_narrowing(self, previous: Self, today: NaiveDate) -> Result<(), GroupError> {
        if previous.starts_on < self.starts_on && self.starts_on < today {
            return Err(GroupError::DatesNarrowed { field: "starts_on" });
        }
        if self.get_last_date() < previous.get_last_date().min(today) {
            return Err(GroupError::DatesNarrowed { field: "ends_on" });
        }
        Ok(())
    }

    fn get_last_date(self) -> NaiveDate {
        self.ends_on.unwrap_or(NaiveDate::MAX)
    }
}

impl From<&group::Model> for DateRange {
    fn from(group: &group::Model) -> Self {
        Self {
            starts_on: group.starts_on,
            ends_on: group.ends_on,
        }
    }
}

pub fn get_current_date(group: &group::Model, now: DateTime<Utc>) -> NaiveDate {
    let time_zone = group.time_zone.parse().unwrap_or(DEFAULT_TIME_ZONE);
    now.with_timezone(&time_zone).date_naive()
}

pub fn has_ended(group: &group::Model, now: DateTime<Utc>) -> bool {
    DateRange::from(group).get_last_date() < get_current_date(group, now)
}
