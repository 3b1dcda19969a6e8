use turas_server::schemas::groups::{WalkContribution, WalkContributions};
use turas_server::schemas::walk::Walk;

use super::support::{TestGroup, create_town};
use crate::streets::support::create_walk_along;

async fn get_contribution(test: &TestGroup, walk: &Walk) -> WalkContribution {
    let response = test
        .member
        .get(&format!("/walks/{}/groups", walk.local_id))
        .await;
    response.json::<WalkContributions>().groups.remove(0)
}

/// The walk starts on Main Street, 100 m from Mill Road, and leaves the town eastwards.
async fn list_hidden_zone_streets(test: &TestGroup) -> Vec<String> {
    let walk = create_walk_along(&[(100, 4), (1_300, 4)]).group_ids(&[test.group.id]);
    let contribution = get_contribution(test, &test.member.upload_walk(walk).await).await;
    contribution
        .hidden_zone_streets
        .into_iter()
        .map(|street| street.name)
        .collect()
}

#[tokio::test]
async fn a_walk_adds_the_sections_that_were_pending() {
    let test = TestGroup::new().await;
    let earlier_walk = create_walk_along(&[(-400, 4), (270, 4), (270, 400)]);
    test.organiser
        .upload_walk(earlier_walk.group_ids(&[test.group.id]))
        .await;
    let walk = test.member.upload_walk(test.create_walk()).await;

    let contribution = get_contribution(&test, &walk).await;

    let street = &contribution.added_streets[0];
    assert_eq!(contribution.added_length_m, 630);
    assert_eq!(
        (street.name.as_str(), street.is_completed),
        ("Main Street", true)
    );
}

#[tokio::test]
async fn a_walk_adds_nothing_to_a_marked_street() {
    let test = TestGroup::new().await;
    test.mark_street(&test.organiser, "Main Street").await;

    let walk = test.member.upload_walk(test.create_walk()).await;

    assert_eq!(get_contribution(&test, &walk).await.added_streets, []);
}

#[tokio::test]
async fn later_walks_and_imports_do_not_change_what_a_walk_added() {
    let test = TestGroup::new().await;
    let walk = test.member.upload_walk(test.create_walk()).await;

    test.organiser.upload_walk(test.create_walk()).await;
    test.app.import_streets(create_town()).await;
    test.app.run_due_jobs().await;

    assert_eq!(get_contribution(&test, &walk).await.added_length_m, 900);
}

#[tokio::test]
async fn the_offer_has_every_street_that_touches_a_zone_walked_or_not() {
    let test = TestGroup::new().await;

    assert_eq!(
        list_hidden_zone_streets(&test).await,
        ["Main Street", "Mill Road"]
    );
}

#[tokio::test]
async fn the_offer_lacks_completed_and_excluded_streets() {
    let test = TestGroup::new().await;
    test.mark_street(&test.organiser, "Main Street").await;
    test.exclude_street("Mill Road").await;

    assert_eq!(list_hidden_zone_streets(&test).await, [""; 0]);
}

#[tokio::test]
async fn an_organiser_cannot_read_the_contributions_of_a_members_walk() {
    let test = TestGroup::new().await;
    let walk = test.member.upload_walk(test.create_walk()).await;

    let response = test
        .organiser
        .get(&format!("/walks/{}/groups", walk.local_id))
        .await;

    response.assert_status_not_found();
}
