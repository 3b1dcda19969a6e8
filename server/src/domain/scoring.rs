//! Points. `test-data/scoring-cases.json` keeps these rules equal to the app's.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

const MIN_QUALIFYING_DISTANCE_M: i32 = 1_000;
const MIN_QUALIFYING_SECONDS: i32 = 15 * 60;
const POINTS_PER_KM: i32 = 10;
const DAILY_BONUS_POINTS: i32 = 5;
const MAX_POINTS: i32 = 200;

pub struct QualifyingWalk {
    pub local_id: Uuid,
    pub local_date: NaiveDate,
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    pub distance_m: i32,
}

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Score {
    pub points: i32,
    pub has_daily_bonus: bool,
}

pub fn is_qualifying(distance_m: i32, moving_seconds: i32) -> bool {
    distance_m >= MIN_QUALIFYING_DISTANCE_M && moving_seconds >= MIN_QUALIFYING_SECONDS
}

/// Scores one user's qualifying walks, by `local_id`.
///
/// A walk that overlaps an earlier one scores nothing, so two phones on one walk count once.
/// The earliest scoring walk of each date holds the bonus.
pub fn score_walks(mut walks: Vec<QualifyingWalk>) -> HashMap<Uuid, Score> {
    walks.sort_by_key(|walk| (walk.started_at, walk.local_id));
    let mut scores = HashMap::new();
    let mut bonus_dates = HashSet::new();
    let mut latest_end = DateTime::<Utc>::MIN_UTC;
    for walk in walks {
        let score = if walk.started_at < latest_end {
            Score::default()
        } else {
            calculate_score(walk.distance_m, bonus_dates.insert(walk.local_date))
        };
        scores.insert(walk.local_id, score);
        latest_end = latest_end.max(walk.ended_at);
    }
    scores
}

fn calculate_score(distance_m: i32, has_daily_bonus: bool) -> Score {
    let bonus = if has_daily_bonus {
        DAILY_BONUS_POINTS
    } else {
        0
    };
    Score {
        points: MAX_POINTS.min(POINTS_PER_KM * (distance_m / 1_000) + bonus),
        has_daily_bonus,
    }
}
