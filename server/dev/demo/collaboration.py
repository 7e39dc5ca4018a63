from dev.demo.company import Demo, Record

TEMPLATE_STEPS = {
    "Camera prep": [
        "Clean the sensor and lenses",
        "Update the firmware",
        "Format all cards",
        "Check back focus",
        "Jam timecode with sound",
        "Charge and label the batteries",
    ],
    "Load-out": [
        "Count the cases",
        "Strap down the carts",
        "Pack the rain covers",
        "Walk the location once more",
    ],
    "Return inspection": ["Check for damage", "Remove tape and markers", "Coil and test cables"],
}

# Title, assignee, due day and shoot.
OPEN_TASKS = [
    ("Charge V-mounts", "mara", 0, "Harbour documentary"),
    ("Renew the drone permit", "mara", -1, None),
    ("Back up day 2 cards", "aiko", 0, "Harbour documentary"),
    ("Book the van for the Alps", "mara", 3, "Alpine commercial"),
    ("Order diffusion and gels", "jon", 2, "Studio promo"),
    ("Label the new XLR cables", "luca", None, None),
    ("Tidy Bay 5", None, None, None),
]


async def seed(demo: Demo) -> None:
    """Add the demo company's tasks, comments and checklists."""
    await create_comments(demo, await create_tasks(demo))
    await create_checklists(demo)


async def create_tasks(demo: Demo) -> dict[str, Record]:
    tasks = {}
    for title, name, due_day, shoot_name in OPEN_TASKS:
        body = {
            "title": title,
            "assigneeId": demo.members[name].id if name else None,
            "dueAt": None if due_day is None else demo.get_time(due_day, "21:00").isoformat(),
            "shootId": demo.shoots[shoot_name]["id"] if shoot_name else None,
        }
        tasks[title] = await demo.admin.post("/tasks", body, demo.get_time(-3))
    notes = "All eight, on the quad chargers in Bay 3. Number 5 loses charge overnight."
    await demo.admin.put(f"/tasks/{tasks['Charge V-mounts']['id']}", {"notes": notes})

    for title, name in [("Send the call sheet", "mara"), ("Test the wireless video", "priya")]:
        member = demo.members[name]
        shoot_id = demo.shoots["Harbour documentary"]["id"]
        body = {"title": title, "assigneeId": member.id, "shootId": shoot_id}
        task = await member.post("/tasks", body, demo.get_time(-4))
        await member.put(f"/tasks/{task['id']}", {"done": True}, demo.get_time(-2, "16:30"))
    return tasks


async def create_comments(demo: Demo, tasks: dict[str, Record]) -> None:
    harbour = {"parentType": "shoot", "parentId": demo.shoots["Harbour documentary"]["id"]}
    batteries = {"parentType": "task", "parentId": tasks["Charge V-mounts"]["id"]}
    for parent, author, text, mentioned_name, day, clock_time in [
        (batteries, "priya", "@Mara Okafor two are still on the B-cam.", "mara", -1, "18:40"),
        (batteries, "mara", "Thanks @Priya Nair, I'll collect them.", "priya", -1, "18:52"),
        (harbour, "jon", "@Mara can you bring the rain covers?", "mara", 0, "08:12"),
    ]:
        body = {**parent, "text": text, "mentionIds": [demo.members[mentioned_name].id]}
        await demo.members[author].post("/comments", body, demo.get_time(day, clock_time))

    _, earlier_mention = (await demo.admin.get("/notifications"))["results"]
    await demo.admin.post("/notifications/read", {"notificationIds": [earlier_mention["id"]]})


async def create_checklists(demo: Demo) -> None:
    templates = {
        name: await demo.admin.post("/checklist-templates", {"name": name, "steps": steps})
        for name, steps in TEMPLATE_STEPS.items()
    }
    for template_name, shoot_name, day, checked_by_names in [
        ("Load-out", "Winter campaign", -6, ["aiko", "aiko", "priya", "priya"]),
        ("Camera prep", "Harbour documentary", -1, ["priya", "priya", "aiko", "aiko"]),
    ]:
        body = {
            "templateId": templates[template_name]["id"],
            "targetType": "shoot",
            "targetId": demo.shoots[shoot_name]["id"],
        }
        run = await demo.admin.post("/checklist-runs", body, demo.get_time(day, "06:45"))
        for step_index, name in enumerate(checked_by_names):
            path = f"/checklist-runs/{run['id']}/steps/{step_index}"
            await demo.members[name].put(path, {"checked": True})
