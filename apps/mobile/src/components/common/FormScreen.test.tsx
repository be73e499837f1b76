import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";
import { useController, useForm } from "react-hook-form";

import { enterText } from "../../testing/enterText";
import { pressButton } from "../../testing/pressButton";
import { renderComponent } from "../../testing/renderComponent";
import { FormScreen, Text, TextField } from ".";

const Stack = createNativeStackNavigator();

function NameForm({ onSubmit }) {
  const form = useForm({ defaultValues: { name: "" } });
  const { field } = useController({ control: form.control, name: "name" });
  return (
    <FormScreen title="Profile" form={form} onSubmit={(values) => onSubmit(values)}>
      <TextField label="Name" value={field.value} onChangeText={field.onChange} />
    </FormScreen>
  );
}

function renderForm(onSubmit = async () => {}) {
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: "Home" }, { name: "Form" }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Home">{() => <Text>Previous screen</Text>}</Stack.Screen>
        <Stack.Screen name="Form">{() => <NameForm onSubmit={onSubmit} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test("Cancel leaves an unedited form without asking", async () => {
  renderForm();

  await pressButton("Cancel");

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("Cancel asks before leaving an edited form", async () => {
  renderForm();
  await enterText("Name", "Robin");

  await pressButton("Cancel");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("Discard leaves an edited form", async () => {
  renderForm();
  await enterText("Name", "Robin");
  await pressButton("Cancel");

  await pressButton("Discard");

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a successful save leaves without asking", async () => {
  renderForm();
  await enterText("Name", "Robin");

  await pressButton("Save");

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a failed save keeps the entered text", async () => {
  renderForm(() => Promise.reject(new Error("disk is full")));
  await enterText("Name", "Robin");

  await pressButton("Save");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Robin");
});

test("a second press during a save does not submit again", async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  renderForm(onSubmit);
  await enterText("Name", "Robin");
  await pressButton("Save");

  await pressButton("Save");

  expect(onSubmit.mock.calls).toEqual([[{ name: "Robin" }]]);
});

test("Cancel during a save does not offer to discard it", async () => {
  renderForm(() => new Promise(() => {}));
  await enterText("Name", "Robin");
  await pressButton("Save");

  await pressButton("Cancel");

  expect(screen.queryByText("Discard your changes?")).toBeNull();
});
