use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc, Weekday};

/// The number of days for which a shared route is public.
pub const PUBLIC_DAYS: u32 = 90;

/// Returns the earliest walk date within the last `days` days. Windows compare whole dates,
/// so that the moment at which a route expires does not reveal its time of day.
pub fn get_window_start(now: DateTime<Utc>, days: u32) -> NaiveDate {
    now.date_naive() - Days::new(days.into())
}

/// Returns the Monday of the latest week that has ended in every time zone, UTC-12 included.
pub fn get_completed_week_start(now: DateTime<Utc>) -> NaiveDate {
    let earliest_date = (now - TimeDelta::hours(12)).date_naive();
    earliest_date.week(Weekday::Mon).first_day() - Days::new(7)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn week_is_completed_from_monday_noon_utc() {
        let get_week = |now: &str| get_completed_week_start(now.parse().unwrap()).to_string();

        assert_eq!(get_week("2027-01-11T11:59:59Z"), "2026-12-28");
        assert_eq!(get_week("2027-01-11T12:00:00Z"), "2027-01-04");
    }
}
