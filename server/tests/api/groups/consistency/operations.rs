use proptest::prelude::*;
use proptest::sample::Index;
use street_fixtures::ExtractBuilder;

pub const USER_COUNT: usize = 3;
pub const GROUP_COUNT: usize = 2;
const BLOCK_LENGTH_M: i32 = 450;
const BLOCK_COUNT: i32 = 3;

/// Whether each group is selected.
pub type GroupSelection = [bool; GROUP_COUNT];

/// Each `usize` is the index of a user or a group, in that order.
#[derive(Clone, Debug)]
pub enum Operation {
    UploadWalk {
        user_index: usize,
        corners: Vec<(i32, i32)>,
        age_days: i64,
        groups: GroupSelection,
    },
    Walk(usize, Index, WalkOperation),
    Member(usize, usize, MemberOperation),
    Group(usize, GroupOperation),
    DeleteUserInConsole(usize),
    ImportStreets {
        ways_per_block: i32,
    },
    AdvanceDay,
}

#[derive(Clone, Debug)]
pub enum WalkOperation {
    SetGroups(GroupSelection),
    AdjustEnd { minutes: i64 },
    Delete,
    DeleteInConsole,
}

#[derive(Clone, Debug)]
pub enum MemberOperation {
    Join { include_past_walks: bool },
    Leave { withdraw_streets: bool },
    Mark { street_id: i32, age_days: i64 },
    Unmark(Index),
}

#[derive(Clone, Debug)]
pub enum GroupOperation {
    Restart,
    WidenDates { day_count: i64 },
    SetArea { north_east: (i32, i32) },
    SetExcluded { street_id: i32, is_excluded: bool },
}

/// A grid of 8 streets. `ways_per_block` changes where their sections are cut.
pub fn create_grid(ways_per_block: i32) -> ExtractBuilder {
    let way_length_m = BLOCK_LENGTH_M / ways_per_block;
    let mut extract = ExtractBuilder::new();
    for street_index in 0..=BLOCK_COUNT {
        for way_index in 0..BLOCK_COUNT * ways_per_block {
            let (offset, start) = (street_index * BLOCK_LENGTH_M, way_index * way_length_m);
            let end = start + way_length_m;
            extract = extract
                .street(
                    &format!("Street {street_index}"),
                    &[(start, offset), (end, offset)],
                )
                .street(
                    &format!("Avenue {street_index}"),
                    &[(offset, start), (offset, end)],
                );
        }
    }
    extract
}

/// Follows a street and then an avenue, and may return the same way, which calls at the turn.
fn generate_corners() -> impl Strategy<Value = Vec<(i32, i32)>> {
    let offset_m = (0..=BLOCK_COUNT).prop_map(|index| index * BLOCK_LENGTH_M);
    let junction = (offset_m.clone(), offset_m);
    (junction.clone(), junction, any::<bool>())
        .prop_filter("the ends must differ", |(start, end, _)| start != end)
        .prop_map(|(start, end, returns)| {
            let mut corners = vec![start, (end.0, start.1), end];
            if returns {
                corners.extend([corners[1], start]);
            }
            corners.dedup();
            corners
        })
}

fn generate_selection() -> impl Strategy<Value = GroupSelection> {
    prop::array::uniform(prop::bool::weighted(0.7))
}

pub fn generate_operation() -> impl Strategy<Value = Operation> {
    let street_id = 1..=2 * (BLOCK_COUNT + 1);
    let walk_operation = prop_oneof![
        3 => generate_selection().prop_map(WalkOperation::SetGroups),
        2 => (8..20_i64).prop_map(|minutes| WalkOperation::AdjustEnd { minutes }),
        1 => Just(WalkOperation::Delete),
        1 => Just(WalkOperation::DeleteInConsole),
    ];
    let member_operation = prop_oneof![
        4 => any::<bool>().prop_map(|include_past_walks| MemberOperation::Join { include_past_walks }),
        2 => any::<bool>().prop_map(|withdraw_streets| MemberOperation::Leave { withdraw_streets }),
        2 => (street_id.clone(), 0..4_i64)
            .prop_map(|(street_id, age_days)| MemberOperation::Mark { street_id, age_days }),
        2 => any::<Index>().prop_map(MemberOperation::Unmark),
    ];
    let group_operation = prop_oneof![
        Just(GroupOperation::Restart),
        (1..4_i64).prop_map(|day_count| GroupOperation::WidenDates { day_count }),
        prop::sample::select(&[(700, 1_400), (1_400, 700), (1_400, 1_400)])
            .prop_map(|north_east| GroupOperation::SetArea { north_east }),
        (street_id, any::<bool>()).prop_map(|(street_id, is_excluded)| {
            GroupOperation::SetExcluded {
                street_id,
                is_excluded,
            }
        }),
    ];
    prop_oneof![
        10 => (0..USER_COUNT, generate_corners(), 0..4_i64, generate_selection()).prop_map(
            |(user_index, corners, age_days, groups)| Operation::UploadWalk { user_index, corners, age_days, groups }
        ),
        7 => (0..USER_COUNT, any::<Index>(), walk_operation)
            .prop_map(|(user_index, index, operation)| Operation::Walk(user_index, index, operation)),
        8 => (0..USER_COUNT, 0..GROUP_COUNT, member_operation)
            .prop_map(|(user_index, index, operation)| Operation::Member(user_index, index, operation)),
        5 => (0..GROUP_COUNT, group_operation).prop_map(|(index, operation)| Operation::Group(index, operation)),
        1 => (0..USER_COUNT).prop_map(Operation::DeleteUserInConsole),
        2 => (1..=3).prop_map(|ways_per_block| Operation::ImportStreets { ways_per_block }),
        1 => Just(Operation::AdvanceDay),
    ]
}
