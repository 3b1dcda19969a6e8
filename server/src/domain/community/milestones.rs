use std::collections::BTreeSet;

use crate::schemas::community::{CommunityNotification, Town};

const TOWN_MILESTONE_INTERVAL: usize = 25;

pub struct Milestone {
    /// Equal for repeats of a milestone, as when a county is completed a second time.
    pub key: String,
    pub notification: CommunityNotification,
}

/// Returns the milestones reached by covering `new_towns`, which are covered in `towns`.
pub fn find_milestones(towns: &[Town], new_towns: &[&Town]) -> Vec<Milestone> {
    let previous_count = towns.iter().filter(|town| town.covered).count() - new_towns.len();
    let town_milestones = (previous_count + 1..)
        .zip(new_towns)
        .filter(|(town_count, _)| town_count.is_multiple_of(TOWN_MILESTONE_INTERVAL))
        .map(|(town_count, town)| Milestone {
            key: format!("town_milestone:{town_count}"),
            notification: CommunityNotification::TownMilestone {
                town_count: town_count as i32,
                town: town.name.clone(),
            },
        });

    let counties: BTreeSet<_> = new_towns.iter().map(|town| town.county.clone()).collect();
    let county_milestones = counties
        .into_iter()
        .filter(|county| {
            towns
                .iter()
                .all(|town| town.covered || town.county != *county)
        })
        .map(|county| Milestone {
            key: format!("county_completed:{county}"),
            notification: CommunityNotification::CountyCompleted { county },
        });

    town_milestones.chain(county_milestones).collect()
}
